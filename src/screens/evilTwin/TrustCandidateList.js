import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import SectionHeader from '../../components/SectionHeader';
import {hasOtherVendor} from '../../domain/evilTwin/trustCandidates';
import {formatNumber} from '../../domain/text/numberFormat';
import {SPACING} from '../../theme/metrics';
import AccessPointChoice from './AccessPointChoice';

const COLLAPSED_ROW_COUNT = 5;

const getBadge = (accessPoint, link) => {
  if (accessPoint.bssid === link.bssid) {
    return {tone: 'primary', label: 'Connected'};
  }
  return hasOtherVendor(accessPoint, link)
    ? {tone: 'medium', label: 'Other maker'}
    : null;
};

/** One group of the trust sheet. A long group shows its first rows until expanded. */
const TrustCandidateList = ({
  title,
  accessPoints,
  link,
  isSelected,
  onChange,
}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAccessPoints = isExpanded
    ? accessPoints
    : accessPoints.slice(0, COLLAPSED_ROW_COUNT);
  const hasHiddenRows = visibleAccessPoints.length < accessPoints.length;

  return (
    <>
      <View style={styles.header}>
        <SectionHeader
          title={title}
          actionLabel={
            hasHiddenRows && `Show all ${formatNumber(accessPoints.length)}`
          }
          onAction={() => setIsExpanded(true)}
        />
      </View>
      <View style={styles.rows}>
        {visibleAccessPoints.map(accessPoint => (
          <AccessPointChoice
            key={accessPoint.bssid}
            accessPoint={accessPoint}
            badge={getBadge(accessPoint, link)}
            value={isSelected(accessPoint)}
            onChange={value => onChange(accessPoint, value)}
          />
        ))}
      </View>
    </>
  );
};

// Both components bring their own margins, which the sheet already has.
const styles = StyleSheet.create({
  header: {marginHorizontal: -SPACING.xs},
  rows: {marginHorizontal: -SPACING.lg, marginTop: -SPACING.md},
});

export default TrustCandidateList;
