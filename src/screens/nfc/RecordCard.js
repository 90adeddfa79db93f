import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CodeBlock from '../../components/CodeBlock';
import WarningList from '../../components/WarningList';
import {describeRecord, formatRecordType} from '../../domain/nfc/describeTag';
import {formatRawText} from '../../domain/payloads/describePayload';
import {describePayloadWarnings} from '../../domain/payloads/payloadWarnings';
import {escapeUntrustedText} from '../../domain/text/untrustedText';
import PayloadFields from '../payloads/PayloadFields';
import PayloadHeading from '../payloads/PayloadHeading';
import {usePayloadAction} from '../payloads/usePayloadAction';

const RecordCard = ({record, recordNumber, isRedacted, onOpenLink}) => {
  const {content, decoded, title} = record;
  const heading = describeRecord(record);
  const action = usePayloadAction(content, onOpenLink);

  return (
    <Card>
      <PayloadHeading heading={heading} />
      {Boolean(title) && (
        <AppText color="textMuted">
          The tag calls it “{escapeUntrustedText(title)}”.
        </AppText>
      )}
      <WarningList warnings={describePayloadWarnings(content)} />
      <PayloadFields
        payload={content}
        onOpenLink={isRedacted ? undefined : onOpenLink}
      />
      {Boolean(decoded) && decoded !== heading.title && (
        <CodeBlock
          label={content.parsedType === 'url' ? 'Full link' : 'Full text'}
          text={formatRawText(decoded)}
          copiedText={decoded}
        />
      )}
      {action && !isRedacted && <Button variant="secondary" {...action} />}
      <AppText variant="caption" color="textMuted">
        Record {recordNumber} · {formatRecordType(record)}
      </AppText>
    </Card>
  );
};

export default RecordCard;
