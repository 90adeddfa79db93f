import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import AppText from '../../components/AppText';
import ArticleRow from '../../components/ArticleRow';
import HeaderExtension from '../../components/HeaderExtension';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import {formatDateTimeWithSeconds} from '../../domain/time/timeFormat';
import {
  FLAGS,
  formatAppLabel,
  getConnectionTitle,
} from '../../domain/traffic/trafficLabels';
import {useNow} from '../../hooks/useNow';
import ConnectionDetails from './ConnectionDetails';

const MAX_HEADLINE_LENGTH = 24;

const ConnectionContent = ({connection}) => {
  const navigation = useNavigation();
  const now = useNow();
  const {sessionId, at, appLabel, flagged, flagReasons} = connection;
  const title = getConnectionTitle(connection);

  return (
    <ScrollContent>
      <HeaderExtension>
        <View>
          <AppText
            role="heading"
            variant={title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
            color="onHeader">
            {title}
          </AppText>
          <AppText color="onHeaderMuted">{formatAppLabel(appLabel)}</AppText>
          <AppText variant="secondary" color="onHeaderMuted">
            {formatDateTimeWithSeconds(at, now)}
          </AppText>
        </View>
      </HeaderExtension>
      {flagReasons.map(reason => {
        const {icon, label, describeFlag} = FLAGS[reason];
        return (
          <Notice
            key={reason}
            icon={icon}
            title={label}
            message={describeFlag(connection)}
          />
        );
      })}
      <ConnectionDetails connection={connection} now={now} />
      <RowGroup>
        <ListRow
          icon="apps"
          title={formatAppLabel(appLabel)}
          subtitle="All its connections in this session"
          hasChevron
          onPress={() =>
            navigation.navigate(
              'TrafficApp',
              {sessionId, appLabel},
              {pop: true},
            )
          }
        />
        <ArticleRow articleId={flagged ? 'traffic_flags' : 'traffic_monitor'} />
      </RowGroup>
    </ScrollContent>
  );
};

export default ConnectionContent;
