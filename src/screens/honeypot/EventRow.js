import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import Monospace from '../../components/Monospace';
import {
  getSourceIcon,
  getSourceName,
} from '../../domain/honeypot/honeypotSources';
import {formatPreviewText} from '../../domain/honeypot/preview';
import {formatNumber} from '../../domain/text/numberFormat';
import {formatDateTimeWithSeconds} from '../../domain/time/timeFormat';

const EventRow = ({event, now}) => {
  const navigation = useNavigation();
  const hasPreview = event.preview !== '';

  return (
    <ListRow
      icon={getSourceIcon(event)}
      tone="medium"
      title={event.host ? getSourceName(event) : 'Unknown device'}
      titleBadge={
        event.connectionCount > 1 && (
          <Badge
            tone="medium"
            label={`${formatNumber(event.connectionCount)} times`}
          />
        )
      }
      titleNote={formatDateTimeWithSeconds(event.at, now)}
      subtitle={
        <>
          <Monospace>{event.remoteIp}</Monospace> · port&nbsp;{event.port}
        </>
      }
      onPress={() => navigation.navigate('HoneypotEvent', {eventId: event.id})}>
      <AppText
        variant="secondary"
        color="textMuted"
        isMonospace={hasPreview}
        numberOfLines={1}>
        {hasPreview ? formatPreviewText(event.preview) : 'Sent nothing'}
      </AppText>
    </ListRow>
  );
};

export default memo(EventRow);
