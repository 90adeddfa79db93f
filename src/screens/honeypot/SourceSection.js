import {useNavigation} from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {summarizeConnections} from '../../domain/honeypot/honeypotFindings';
import {
  getSourceIcon,
  getSourceKey,
  getSourceName,
} from '../../domain/honeypot/honeypotSources';
import {formatAge} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {useGetHoneypotSourcesQuery} from '../../store/honeypotQueries';

const SOURCE_LIMIT = 3;

/** The devices that connected most recently. */
const SourceSection = ({hasDecoys, isListening}) => {
  const navigation = useNavigation();
  const now = useNow();
  const {data: sources} = useGetHoneypotSourcesQuery(SOURCE_LIMIT);
  const openLog = params => navigation.navigate('HoneypotLog', params);

  if (!sources || (sources.length === 0 && !hasDecoys)) {
    return null;
  }
  if (sources.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon={isListening ? 'check' : 'text-box-outline'}
          tone={isListening ? 'pass' : 'neutral'}
          title="No connections logged"
          subtitle="Devices that try a decoy appear here"
          hasChevron
          onPress={() => openLog()}
        />
      </RowGroup>
    );
  }

  const renderSource = source => (
    <ListRow
      key={getSourceKey(source)}
      icon={getSourceIcon(source)}
      tone="medium"
      title={getSourceName(source)}
      titleNote={formatAge(source.lastSeenAt, now)}
      subtitle={summarizeConnections(source)}
      onPress={() => openLog({sourceKey: getSourceKey(source)})}
    />
  );

  return (
    <>
      <SectionHeader
        title="Who connected"
        actionLabel="Full log"
        onAction={() => openLog()}
      />
      <RowGroup>{sources.map(renderSource)}</RowGroup>
    </>
  );
};

export default SourceSection;
