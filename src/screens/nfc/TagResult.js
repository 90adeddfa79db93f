import {toHex} from '@exodus/bytes/hex.js';

import CodeBlock from '../../components/CodeBlock';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import {
  describeTagVerdict,
  formatMessageHex,
  formatUid,
} from '../../domain/nfc/describeTag';
import {formatCount} from '../../domain/text/numberFormat';
import {useOpenLink} from '../links/useOpenLink';
import StorageNotes from '../payloads/StorageNotes';
import RecordCard from './RecordCard';

/** A `Tag` and its `inspectTag` result: the verdict, each record, then the raw facts. */
const TagResult = ({
  tag,
  inspection,
  isRedacted = false,
  saveError,
  timeLabel,
}) => {
  const [openDialog, openLink] = useOpenLink();
  const {tone, icon, title, message} = describeTagVerdict(inspection);

  return (
    <ScrollContent>
      <RowGroup>
        <ListRow
          aria-live="polite"
          icon={icon}
          tone={tone}
          title={title}
          subtitle={message}
        />
      </RowGroup>
      <StorageNotes saveError={saveError} isRedacted={isRedacted} />
      {inspection.records.map((record, index) => (
        <RecordCard
          key={index}
          record={record}
          recordNumber={index + 1}
          isRedacted={isRedacted}
          onOpenLink={openLink}
        />
      ))}
      <SectionHeader title="Tag" />
      <RowGroup>
        <DetailRow label="Type" value={tag.tagType} />
        <DetailRow label="UID" value={formatUid(tag.uid)} isMonospace />
        {tag.capacityBytes !== null && (
          <DetailRow
            label="Capacity"
            value={formatCount(tag.capacityBytes, 'byte')}
          />
        )}
        {tag.isWritable !== null && (
          <DetailRow
            label="Rewritable"
            value={tag.isWritable ? 'Yes' : 'No, read-only'}
          />
        )}
        {timeLabel !== undefined && (
          <DetailRow label="Read" value={timeLabel} />
        )}
      </RowGroup>
      {tag.message?.length > 0 && (
        <CodeBlock
          label="Raw hex"
          text={formatMessageHex(tag.message)}
          copiedText={toHex(tag.message)}
        />
      )}
      {openDialog}
    </ScrollContent>
  );
};

export default TagResult;
