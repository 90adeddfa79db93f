import {describeApproval} from '../../domain/evilTwin/describeApproval';
import {findSimilarSuspects} from '../../domain/evilTwin/suspects';
import {formatNumber} from '../../domain/text/numberFormat';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useOptionSheet} from '../../hooks/useOptionSheet';
import {useCommand} from '../../store/useCommand';
import {useShowBanner} from '../../store/useShowBanner';

const APPROVED_BANNER = {category: 'confirmation', title: 'Trusted'};
const OUTDATED_BANNER = {
  category: 'error',
  title: 'Nothing was trusted',
  body: 'The evidence has just changed. Have another look first.',
};

/** "It's mine". Returns modals to render, and `startApproval()` for `suspect`. */
export const useSuspectApproval = ({finding, suspect, onApproved}) => {
  const showBanner = useShowBanner();
  const [optionSheet, showOptions] = useOptionSheet();
  const [dialog, requestConfirmation] = useConfirmation();
  const {baseline, incident} = finding.evidence;

  const [approveSuspects] = useCommand(async ({trustedNetworks}, suspects) => {
    if (
      !(await requestConfirmation(describeApproval(suspects, baseline.ssid)))
    ) {
      return;
    }
    const approvedCount = await trustedNetworks.approveSuspects({
      id: finding.subject,
      suspects,
    });
    showBanner(approvedCount ? APPROVED_BANNER : OUTDATED_BANNER);
    onApproved?.();
  });

  const startApproval = () => {
    const similarSuspects = findSimilarSuspects(incident.suspects, suspect);
    if (similarSuspects.length === 1) {
      return approveSuspects(similarSuspects);
    }
    return showOptions({
      title: 'Which are yours?',
      options: [
        {
          icon: 'router-wireless',
          label: 'Only this one',
          description: suspect.bssid,
          onSelect: () => approveSuspects([suspect]),
        },
        {
          icon: 'check-all',
          label: `All ${formatNumber(similarSuspects.length)} similar ones`,
          description: 'Leaves out any with weaker or different security',
          onSelect: () => approveSuspects(similarSuspects),
        },
      ],
    });
  };

  const modals = (
    <>
      {optionSheet}
      {dialog}
    </>
  );
  return [modals, startApproval];
};
