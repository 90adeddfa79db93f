import {View} from 'react-native';

import AppText from '../../components/AppText';
import HeaderExtension from '../../components/HeaderExtension';
import {getAuditVerdict} from '../../domain/audit/auditResults';
import AuditResultBar from './AuditResultBar';

const AuditSummary = ({audit: {device, results}, timeLabel}) => (
  <HeaderExtension>
    <View>
      <AppText
        role="heading"
        aria-live="polite"
        variant="headline"
        color="onHeader">
        {getAuditVerdict(results).headline}
      </AppText>
      <AppText variant="secondary" color="onHeaderMuted">
        {`${device} · ${timeLabel}`}
      </AppText>
    </View>
    <AuditResultBar results={results} />
  </HeaderExtension>
);

export default AuditSummary;
