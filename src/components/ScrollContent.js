import {ScrollView} from 'react-native';

import {useScrollProps} from '../hooks/useScrollProps';
import {SPACING} from '../theme/metrics';

/** The scrolling body of a screen. It spaces its children evenly. */
const ScrollContent = ({isRefreshing, onRefresh, children}) => {
  const scrollProps = useScrollProps({
    isRefreshing,
    onRefresh,
    gap: SPACING.md,
  });

  return <ScrollView {...scrollProps}>{children}</ScrollView>;
};

export default ScrollContent;
