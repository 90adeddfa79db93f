import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import AppHeader from '../../components/AppHeader';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {formatHost} from '../../domain/links/describeLink';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useGetPortalPreviewQuery} from '../../store/portalQueries';
import {usePlatformViews} from '../../store/RuntimeProvider';
import {RADIUS, SPACING} from '../../theme/metrics';

const PortalPreviewScreen = ({route}) => {
  const {checkId, host} = route.params;
  const {PortalView} = usePlatformViews();
  const bottomInset = useBottomInset();
  const previewQuery = useGetPortalPreviewQuery(checkId);
  const [hasFailed, setHasFailed] = useState(false);

  const renderPreview = html =>
    hasFailed ? (
      <ScrollContent>
        <EmptyState
          icon="eye-off-outline"
          tone="medium"
          title="Couldn’t show the page"
          message="The result of the check still stands."
          actionLabel="Try again"
          onAction={() => setHasFailed(false)}
        />
      </ScrollContent>
    ) : (
      <View style={[styles.content, {marginBottom: bottomInset}]}>
        <View style={styles.frame}>
          <PortalView html={html} onError={() => setHasFailed(true)} />
        </View>
        <Footnote icon="shield-check-outline">
          A saved copy with scripts, links and downloads off. Parts may be
          missing.
        </Footnote>
      </View>
    );

  return (
    <Screen>
      <AppHeader title="Page preview">
        <AppText variant="secondary" color="onHeaderMuted" isMonospace>
          {formatHost(host)}
        </AppText>
      </AppHeader>
      <QueryView query={previewQuery} missingTitle="This check was deleted">
        {renderPreview}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flex: 1, gap: SPACING.md, padding: SPACING.lg},
  frame: {flex: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
});

export default PortalPreviewScreen;
