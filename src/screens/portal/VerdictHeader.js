import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import HeaderExtension from '../../components/HeaderExtension';
import IconTile from '../../components/IconTile';
import {getNetworkName} from '../../domain/network/networkNames';
import {describeAdvice, VERDICTS} from '../../domain/portal/verdicts';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {SPACING} from '../../theme/metrics';
import {getHeaderColor} from './getHeaderColor';

const VerdictHeader = ({check}) => {
  const now = useNow();
  const {icon, tone, headline} = VERDICTS[check.verdict];
  const advice = describeAdvice(check);

  return (
    <HeaderExtension color={getHeaderColor(check)}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} size={48} />
        <View style={styles.text}>
          <AppText
            role="heading"
            aria-live="polite"
            variant="headline"
            color="onHeader">
            {headline}
          </AppText>
          <AppText variant="secondary" color="onHeader">
            {`${getNetworkName(check.ssid)} · ${formatDateTime(check.checkedAt, now)}`}
          </AppText>
        </View>
      </View>
      {advice !== null && <AppText color="onHeader">{advice}</AppText>}
    </HeaderExtension>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});

export default VerdictHeader;
