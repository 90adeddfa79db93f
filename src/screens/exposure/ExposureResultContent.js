import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import AppText from '../../components/AppText';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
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

const NOT_FOUND_CAUTIONS = {
  email:
    'Many breaches come to light years later, so check again now and then.',
  password:
    'That doesn’t make it strong. Keep it long, and use it for one account only.',
};

/** `occurrenceCount` is above 0 only directly after a password was found. */
const ExposureResultContent = ({result, occurrenceCount, headerColor}) => {
  const navigation = useNavigation();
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

  const notFoundState = (
    <EmptyState
      icon="shield-check-outline"
      tone="pass"
      title="No known leak"
      message={NOT_FOUND_CAUTIONS[targetKind]}
      actionLabel="Check another"
      onAction={() => navigation.popTo('Exposure')}
    />
  );

  return (
    <CardList
      items={breaches}
      getKey={(breach, index) => String(index)}
      renderRow={breach => <BreachRow breach={breach} />}
      header={header}
      footer={found ? <ExposureAdvice targetKind={targetKind} /> : null}
      emptyState={found ? null : notFoundState}
    />
  );
};

export default ExposureResultContent;
