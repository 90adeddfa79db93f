import {describeApproval} from '../../domain/evilTwin/describeApproval';
import {findSimilarSuspects} from '../../domain/evilTwin/suspects';
import {formatNumber} from '../../domain/text/numberFormat';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useOptionSheet} from '../../hooks/useOptionSheet';
import {useCommand} from '../../store/useCommand';

/** "It's mine". Returns modals to render, and `startApproval()` for `suspect`. */
export const useSuspectApproval = ({finding, suspect, onApproved}) => {
  const [optionSheet, showOptions] = useOptionSheet();
  const [dialog, requestConfirmation] = useConfirmation();
  const {baseline, incident} = finding.evidence;

  const [approveSuspects] = useCommand(async ({trustedNetworks}, suspects) => {
    if (await requestConfirmation(describeApproval(suspects, baseline.ssid))) {
      await trustedNetworks.approveSuspects({id: finding.subject, suspects});
      onApproved?.();
    }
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
