import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {formatCount} from '../../domain/text/numberFormat';
import {useDeletion} from '../../hooks/useDeletion';
import {useCountKnownDestinationsQuery} from '../../store/trafficQueries';

const BaselineSection = () => {
  const {data: destinationCount} = useCountKnownDestinationsQuery();
  const [resetDialog, confirmReset] = useDeletion(
    {
      title: 'Reset the baseline?',
      message:
        'Picket stops monitoring and forgets which destinations it has seen. Your next session becomes the new baseline.',
      confirmLabel: 'Reset baseline',
    },
    ({traffic}) => traffic.forgetDestinations(),
  );

  return (
    <>
      {destinationCount > 0 && (
        <>
          <SectionHeader
            title="Your baseline"
            actionLabel="Reset"
            onAction={confirmReset}
          />
          <RowGroup>
            <ListRow
              icon="school-outline"
              title={formatCount(
                destinationCount,
                'known address',
                'known sites and addresses',
              )}
              subtitle="Kept when sessions are deleted, so that Picket can tell what is new."
            />
          </RowGroup>
        </>
      )}
      {resetDialog}
    </>
  );
};

export default BaselineSection;
