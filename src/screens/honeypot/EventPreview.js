import CodeBlock from '../../components/CodeBlock';
import SectionHeader from '../../components/SectionHeader';
import {formatHexLines} from '../../domain/binary/hexFormat';
import {
  describePreviewSize,
  formatPreviewText,
} from '../../domain/honeypot/preview';

const EventPreview = ({hex}) => (
  <>
    <SectionHeader title={`What it sent · ${describePreviewSize(hex)}`} />
    <CodeBlock label="Text" text={formatPreviewText(hex)} />
    <CodeBlock label="Hex" text={formatHexLines(hex)} copiedText={hex} />
  </>
);

export default EventPreview;
