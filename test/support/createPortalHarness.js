import {createTestServices} from './createTestServices';

/** Starts the services on café Wi-Fi. `options` go to `createTestServices`. */
export const createPortalHarness = async options => {
  const {platform, services} = await createTestServices({
    scenarioId: 'cafe',
    ...options,
  });
  const probe = platform.portalProbe.simulator;

  return {
    platform,
    services,
    probe,
    portal: services.portal,
    network: platform.localNetwork.simulator,
    /** Runs a check against `answersByUrl`, and resolves with the stored check. */
    checkPortal: async answersByUrl => {
      probe.setAnswers(answersByUrl);
      return (await services.portal.runCheck()).check;
    },
    getFinding: async kind => {
      const {networkId} = await services.connection.getConnection();
      return services.findings.getFindingBySubject({kind, subject: networkId});
    },
  };
};
