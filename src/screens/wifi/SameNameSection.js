import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {formatNumber} from '../../domain/text/numberFormat';
import {useAccessPointRenderer} from './useAccessPointRenderer';

const MAX_ROW_COUNT = 5;

/** The strongest other access points of `survey` that broadcast the name of `accessPoint`. */
const SameNameSection = ({accessPoint, survey, surveyId}) => {
  const renderRow = useAccessPointRenderer({survey, surveyId});
  const rows = survey.accessPoints.filter(
    row => row !== accessPoint && row.ssid === accessPoint.ssid,
  );
  if (accessPoint.ssid === null || rows.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={
          rows.length > MAX_ROW_COUNT
            ? `Same name · strongest ${MAX_ROW_COUNT} of ${formatNumber(rows.length)}`
            : 'Same name'
        }
      />
      <RowGroup>{rows.slice(0, MAX_ROW_COUNT).map(renderRow)}</RowGroup>
    </>
  );
};

export default SameNameSection;
