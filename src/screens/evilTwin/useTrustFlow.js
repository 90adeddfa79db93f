import {useModalPrompt} from '../../hooks/useModalPrompt';
import {usePermissionPrompt} from '../../hooks/usePermissionPrompt';
import {useGetTrustedNetworksQuery} from '../../store/evilTwinQueries';
import {useCommand} from '../../store/useCommand';
import {useGetConnectionQuery} from '../../store/wifiQueries';
import TrustSheet from './TrustSheet';

/**
 * Trusts the connected network. Returns `modals` to render, the `trustableLink`
 * (null without an identified link, or if its SSID is trusted) and `startTrusting()`.
 */
export const useTrustFlow = () => {
  const {data: connection} = useGetConnectionQuery();
  const {data: networks} = useGetTrustedNetworksQuery();
  const prompt = useModalPrompt();
  const [permissionDialog, ensurePermission] = usePermissionPrompt();
  const link = connection?.link;
  const isTrustable =
    link?.ssid &&
    link.bssid &&
    networks?.every(network => network.ssid !== link.ssid);

  const [startTrusting] = useCommand(async ({trustedNetworks}) => {
    const selection = await prompt.openPrompt({link});
    if (selection) {
      // The permission comes first, because a twin in range notifies at once.
      await ensurePermission('notifications');
      await trustedNetworks.trustNetwork({...selection, ssid: link.ssid, link});
    }
  });

  const modals = (
    <>
      {prompt.request && (
        <TrustSheet
          link={prompt.request.link}
          isVisible={prompt.isVisible}
          onConfirm={prompt.submitAnswer}
          onClose={() => prompt.submitAnswer(null)}
          onHidden={prompt.handleHidden}
        />
      )}
      {permissionDialog}
    </>
  );
  return {modals, trustableLink: isTrustable ? link : null, startTrusting};
};
