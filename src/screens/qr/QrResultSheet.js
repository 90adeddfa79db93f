import {useMemo} from 'react';

import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import CodeBlock from '../../components/CodeBlock';
import Notice from '../../components/Notice';
import WarningList from '../../components/WarningList';
import {
  describePayload,
  formatRawText,
} from '../../domain/payloads/describePayload';
import {describePayloadWarnings} from '../../domain/payloads/payloadWarnings';
import {parseQrPayload} from '../../domain/qr/parseQrPayload';
import {useOpenLink} from '../links/useOpenLink';
import PayloadFields from '../payloads/PayloadFields';
import PayloadHeading from '../payloads/PayloadHeading';
import StorageNotes from '../payloads/StorageNotes';
import {usePayloadAction} from '../payloads/usePayloadAction';

/** What the `text` of a code holds. Mount it to open it. A redacted code can only be read. */
const QrResultSheet = ({
  text,
  isRedacted = false,
  saveError,
  closeLabel,
  onClose,
}) => {
  const payload = useMemo(() => parseQrPayload(text), [text]);
  const warnings = describePayloadWarnings(payload);
  const [openDialog, openLink] = useOpenLink();
  const action = usePayloadAction(payload, openLink);

  return (
    <BottomSheet
      isVisible
      label="What this code holds"
      onClose={onClose}
      footer={
        <>
          <ButtonRow>
            {action && !isRedacted && (
              <Button variant="secondary" {...action} />
            )}
            <Button label={closeLabel} onPress={onClose} />
          </ButtonRow>
          {openDialog}
        </>
      }>
      <PayloadHeading heading={describePayload(payload)} />
      <WarningList warnings={warnings} />
      {payload.parsedType === 'url' && warnings.length === 0 && (
        <Notice
          tone="pass"
          icon="lock-check-outline"
          title="No warning signs in the address"
          message="Open it only if this is the site you expect."
        />
      )}
      <PayloadFields
        payload={payload}
        onOpenLink={isRedacted ? undefined : openLink}
      />
      <CodeBlock
        label="Raw text"
        text={formatRawText(text)}
        copiedText={text}
      />
      <StorageNotes saveError={saveError} isRedacted={isRedacted} />
    </BottomSheet>
  );
};

export default QrResultSheet;
