import {View} from 'react-native';

import AppText from '../../components/AppText';
import HeaderExtension from '../../components/HeaderExtension';
import HeaderStats from '../../components/HeaderStats';
import {countResults, getAuditVerdict} from '../../domain/audit/auditResults';

const AuditSummary = ({audit: {device, results}, timeLabel}) => {
  const {passCount, problemCount, uncheckedCount} = countResults(results);

  return (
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
      <HeaderStats
        stats={[
          {value: problemCount, label: 'To review'},
          {value: uncheckedCount, label: 'Not checked'},
          {value: passCount, label: 'Passed'},
        ]}
      />
    </HeaderExtension>
  );
};

export default AuditSummary;
