import AppText from '../../components/AppText';
import DetailRow from '../../components/DetailRow';
import HeaderExtension from '../../components/HeaderExtension';
import RowGroup from '../../components/RowGroup';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import {describeAttempt} from '../../domain/honeypot/preview';
import {getNetworkName} from '../../domain/network/networkNames';
import {formatNumber} from '../../domain/text/numberFormat';
import {formatDateTimeWithSeconds} from '../../domain/time/timeFormat';
import {MINUTE_MS} from '../../domain/time/units';
import {useNow} from '../../hooks/useNow';
import EventOrigin from './EventOrigin';
import EventPreview from './EventPreview';

const EventContent = ({event}) => {
  const now = useNow(MINUTE_MS);
  const {title, message} = describeAttempt(event.preview);

  return (
    <ScrollContent>
      <HeaderExtension>
        <AppText role="heading" variant="headline" color="onHeader">
          {title}
        </AppText>
        <AppText color="onHeaderMuted">{message}</AppText>
      </HeaderExtension>
      <EventOrigin event={event} />
      <SectionHeader title="Details" />
      <RowGroup>
        <DetailRow
          label="Time"
          value={formatDateTimeWithSeconds(event.at, now)}
        />
        <DetailRow
          label="From"
          value={`${event.remoteIp}:${event.remotePort}`}
          isMonospace
        />
        <DetailRow label="Decoy port" value={String(event.port)} isMonospace />
        {event.network && (
          <DetailRow
            label="Network"
            value={getNetworkName(event.network.ssid)}
          />
        )}
        {event.connectionCount > 1 && (
          <DetailRow
            label="Connections"
            value={`${formatNumber(event.connectionCount)} in one burst`}
          />
        )}
      </RowGroup>
      {event.preview !== '' && <EventPreview hex={event.preview} />}
    </ScrollContent>
  );
};

export default EventContent;
