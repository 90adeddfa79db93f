import {useCopyText} from '../../hooks/useCopyText';

/** Returns the `Button` props of what the user can do with a `Payload`, or null. */
export const usePayloadAction = (payload, openLink) => {
  const copyText = useCopyText();
  if (payload.canOpen) {
    return {
      icon: 'open-in-new',
      label: 'Open',
      onPress: () => openLink(payload.links[0]),
    };
  }
  if (payload.password) {
    return {
      icon: 'content-copy',
      label: 'Copy password',
      onPress: () => copyText(payload.password),
    };
  }
  return null;
};
