import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';

/** A titled card of read-only rows. `rows` is a list of `ListRow` props. */
const InformationSection = ({title, rows}) => (
  <>
    <SectionHeader title={title} />
    <RowGroup>
      {rows.map(row => (
        <ListRow key={row.title} {...row} />
      ))}
    </RowGroup>
  </>
);

export default InformationSection;
