import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import {getSourceHost} from '../../domain/settings/sourceUrls';

/** A value of `DATA_SOURCES`, with its host and what it receives. */
const DataSourceRow = ({source, sourceUrl, onPress}) => (
  <ListRow
    icon={source.icon}
    tone={sourceUrl === '' ? 'neutral' : 'primary'}
    title={source.title}
    titleBadge={sourceUrl === '' && <Badge label="Not set" />}
    subtitle={source.disclosure}
    hasChevron
    onPress={onPress}>
    {sourceUrl !== '' && (
      <AppText variant="secondary" color="primary" isMonospace>
        {getSourceHost(sourceUrl)}
      </AppText>
    )}
  </ListRow>
);

export default DataSourceRow;
