import {useNavigation} from '@react-navigation/native';
import {memo, useCallback} from 'react';

import AppHeader from '../../components/AppHeader';
import CardList from '../../components/CardList';
import SectionHeader from '../../components/SectionHeader';
import {buildEvidenceText} from '../../domain/evilTwin/buildTwinDetection';
import {
  findConnectedSuspect,
  getBeaconKey,
} from '../../domain/evilTwin/suspects';
import {formatCount} from '../../domain/text/numberFormat';
import {useGetTrustedNetworkQuery} from '../../store/evilTwinQueries';
import {useCommand} from '../../store/useCommand';
import {useGetConnectionQuery} from '../../store/wifiQueries';
import AlarmActions from './AlarmActions';
import AlarmVerdict from './AlarmVerdict';
import SuspectEvidence from './SuspectEvidence';
import SuspectRow from './SuspectRow';
import {useAlarmMenu} from './useAlarmMenu';
import {useNotificationDismissal} from './useNotificationDismissal';
import {useSuspectApproval} from './useSuspectApproval';

/**
 * Shows the suspect `suspectKey`. Without one, it shows the connected or else the
 * strongest suspect, and lists the others.
 */
const AlarmContent = ({title, finding, suspectKey}) => {
  const navigation = useNavigation();
  const link = useGetConnectionQuery().data?.link;
  const isTrusted = Boolean(useGetTrustedNetworkQuery(finding.subject).data);
  const {status, severity, evidence} = finding;
  const {suspects} = evidence.incident;
  const suspect =
    suspects.find(other => getBeaconKey(other) === suspectKey) ??
    findConnectedSuspect(suspects, link) ??
    suspects[0];
  const otherSuspects = suspectKey
    ? []
    : suspects.filter(other => other !== suspect);

  const menu = useAlarmMenu(finding, isTrusted);
  const [approvalModals, startApproval] = useSuspectApproval({
    finding,
    suspect,
    onApproved: suspectKey ? navigation.goBack : undefined,
  });
  const [shareEvidence] = useCommand(({system}) =>
    system.shareText(buildEvidenceText(evidence, suspect)),
  );
  useNotificationDismissal(finding);

  const openSuspect = useCallback(
    other =>
      navigation.navigate('EvilTwinAlarm', {
        findingId: finding.id,
        suspectKey: getBeaconKey(other),
      }),
    [navigation, finding.id],
  );
  const color =
    status === 'open' && severity === 'high' ? 'alarmHeader' : 'header';
  const actions = [
    {
      icon: 'share-variant-outline',
      label: 'Share the evidence',
      onPress: shareEvidence,
    },
    !suspectKey && {
      icon: 'dots-vertical',
      label: 'More actions',
      onPress: menu.showMenu,
    },
  ].filter(Boolean);

  return (
    <>
      <AppHeader title={title} color={color} actions={actions} />
      <CardList
        items={otherSuspects}
        getKey={getBeaconKey}
        renderRow={other => <SuspectRow suspect={other} onOpen={openSuspect} />}
        header={
          <>
            <AlarmVerdict
              finding={finding}
              suspect={suspect}
              link={link}
              color={color}
            />
            <SuspectEvidence baseline={evidence.baseline} suspect={suspect} />
            {otherSuspects.length > 0 && (
              <SectionHeader
                title={formatCount(otherSuspects.length, 'other suspect')}
              />
            )}
          </>
        }
      />
      {isTrusted && (
        <AlarmActions
          finding={finding}
          onApprove={startApproval}
          onReopen={menu.reopenFinding}
          onOpenNetwork={menu.openNetwork}
        />
      )}
      {menu.modals}
      {approvalModals}
    </>
  );
};

export default memo(AlarmContent);
