import {checkLink} from '../../domain/links/checkLink';

/** The only path by which an untrusted link leaves the app. */
export const createLinkService = ({platform}) => {
  /** Opens `text` in another app if `checkLink` allows it, and resolves with whether it did. */
  const openLink = async text => {
    const {url, canOpen} = checkLink(text);
    if (canOpen) {
      // The serialized URL leaves the system's parser no other host to read.
      await platform.system.openUrl(url);
    }
    return canOpen;
  };

  return {openLink};
};
