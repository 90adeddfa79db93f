import {View} from 'react-native';

import AppText from '../../components/AppText';
import CardList from '../../components/CardList';
import HeaderExtension from '../../components/HeaderExtension';
import SectionHeader from '../../components/SectionHeader';
import {
  explainResult,
  formatTarget,
  getExposureVerdict,
} from '../../domain/exposure/exposureLabels';
import {formatCount} from '../../domain/text/numberFormat';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import BreachRow from './BreachRow';
import ExposureAdvice from './ExposureAdvice';
import NotFoundState from './NotFoundState';

/** `occurrenceCount` and `isCommon` are known only directly after a password check. */
const ExposureResultContent = ({
  result,
  occurrenceCount,
  isCommon,
  headerColor,
}) => {
  const now = useNow();
  const {targetKind, found, breaches} = result;
  const headline =
    occurrenceCount > 0
      ? `Leaked ${formatCount(occurrenceCount, 'time')}`
      : getExposureVerdict(result).headline;

  const header = (
    <>
      <HeaderExtension color={headerColor}>
        <View>
          <AppText role="heading" variant="headline" color="onHeader">
            {headline}
          </AppText>
          <AppText variant="secondary" color="onHeader">
            {formatTarget(result)} · {formatDateTime(result.checkedAt, now)}
          </AppText>
        </View>
        <AppText color="onHeader">{explainResult(result)}</AppText>
      </HeaderExtension>
      {breaches.length > 0 && <SectionHeader title="Where it leaked" />}
    </>
  );

  return (
    <CardList
      items={breaches}
      getKey={(breach, index) => String(index)}
      renderRow={breach => <BreachRow breach={breach} />}
      header={header}
      footer={found ? <ExposureAdvice targetKind={targetKind} /> : null}
      emptyState={
        found ? null : (
          <NotFoundState targetKind={targetKind} isCommon={isCommon} />
        )
      }
    />
  );
};

export default ExposureResultContent;
