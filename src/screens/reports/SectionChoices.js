import CheckboxRow from '../../components/CheckboxRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {REPORT_SECTIONS} from '../../domain/reports/reportSections';

/** One group of sections. `selectedIds` may hold those of other groups too. */
const SectionChoices = ({title, sectionIds, selectedIds, onChange}) => {
  const areAllSelected = sectionIds.every(id => selectedIds.includes(id));

  const setSelected = (ids, isSelected) => {
    const otherIds = selectedIds.filter(id => !ids.includes(id));
    onChange(isSelected ? [...otherIds, ...ids] : otherIds);
  };

  return (
    <>
      <SectionHeader
        title={title}
        actionLabel={areAllSelected ? 'Clear' : 'Select all'}
        onAction={() => setSelected(sectionIds, !areAllSelected)}
      />
      <RowGroup>
        {sectionIds.map(id => (
          <CheckboxRow
            key={id}
            icon={REPORT_SECTIONS[id].icon}
            title={REPORT_SECTIONS[id].title}
            value={selectedIds.includes(id)}
            onChange={isSelected => setSelected([id], isSelected)}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default SectionChoices;
