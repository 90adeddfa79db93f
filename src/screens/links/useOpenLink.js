import {describeLink} from '../../domain/links/describeLink';
import {describeLinkWarnings} from '../../domain/links/linkWarnings';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useCommand} from '../../store/useCommand';

const buildConfirmation = link => {
  const {target, effect} = describeLink(link);
  const [warning] = describeLinkWarnings(link).filter(
    ({severity}) => severity !== 'low',
  );
  return {
    icon: warning?.icon ?? 'open-in-new',
    title: `Open ${target}?`,
    message: warning ? `${warning.title}. ${warning.message}` : effect,
    confirmLabel: 'Open',
    isDestructive: warning?.severity === 'high',
  };
};

/**
 * Returns a dialog element to render, and `openLink(link)`, which asks for
 * confirmation and then opens a `checkLink` result whose `canOpen` is true.
 */
export const useOpenLink = () => {
  const [dialog, requestConfirmation] = useConfirmation();
  const [openLink] = useCommand(async ({links}, link) => {
    if (await requestConfirmation(buildConfirmation(link))) {
      await links.openLink(link.url);
    }
  });
  return [dialog, openLink];
};
