import {useEffect} from 'react';
import {View} from 'react-native';
import {Notifier, NotifierRoot} from 'react-native-notifier';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {useLiveState} from '../store/liveSlice';
import {useShowBanner} from '../store/useShowBanner';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADIUS, SPACING} from '../theme/metrics';
import Notice from './Notice';

const CATEGORY_STYLES = {
  evilTwin: {tone: 'high', icon: 'alert', durationMs: 8000},
  guardian: {tone: 'medium', icon: 'shield-alert-outline', durationMs: 6000},
  honeypot: {tone: 'medium', icon: 'beehive-outline', durationMs: 6000},
  error: {tone: 'medium', icon: 'alert-circle-outline', durationMs: 6000},
  confirmation: {tone: 'pass', icon: 'check', durationMs: 1500},
};

const Banner = ({title, description, category, hasRoute}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {tone, icon} = CATEGORY_STYLES[category];
  useAnnouncement(description ? `${title}. ${description}` : title);

  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, {marginTop: insets.top + SPACING.xs}]}>
      <Notice
        tone={tone}
        icon={icon}
        title={title}
        message={description}
        hasChevron={hasRoute}
      />
    </View>
  );
};

/** Shows each value of the live topic "banner": `{category, title, body?, route?}`. */
const BannerHost = ({onOpenRoute}) => {
  const showBanner = useShowBanner();
  const banner = useLiveState('banner');
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (banner === null) {
      return undefined;
    }
    let isReplaced = false;
    const {category, title, body, route} = banner;
    const openRoute = () => {
      Notifier.hideNotification();
      onOpenRoute(route);
    };
    Notifier.showNotification({
      title,
      description: body,
      duration: CATEGORY_STYLES[category].durationMs,
      ...(isMotionReduced && {
        showAnimationDuration: 0,
        hideAnimationDuration: 0,
      }),
      Component: Banner,
      componentProps: {category, hasRoute: Boolean(route)},
      onPress: route && openRoute,
      onHidden: () => {
        if (!isReplaced) {
          showBanner(null);
        }
      },
    });
    return () => {
      isReplaced = true;
    };
  }, [banner, isMotionReduced, showBanner, onOpenRoute]);

  // An idle NotifierRoot leaves an off-screen button that screen readers reach.
  return banner && <NotifierRoot />;
};

const useStyles = createThemedStyles(palette => ({
  banner: {
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.xl,
    borderRadius: RADIUS.card,
    boxShadow: `0 4px 16px -4px ${palette.scrim}`,
  },
}));

export default BannerHost;
