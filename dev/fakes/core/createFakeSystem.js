/** Records each request that would leave the app as `{type, value}`. */
export const createFakeSystem = ({hardware}) => {
  const requests = [];
  const createRecorder = type => async value => {
    requests.push({type, value});
  };

  return {
    getHardware: async () => hardware,
    getAppVersion: () => ({version: '1.0.0', buildNumber: '1'}),
    copyText: createRecorder('copyText'),
    shareText: createRecorder('shareText'),
    shareFile: createRecorder('shareFile'),
    openUrl: createRecorder('openUrl'),
    openSettingsPage: createRecorder('openSettingsPage'),
    simulator: {
      getRequests: () => requests,
      getRequestValues: type =>
        requests
          .filter(request => request.type === type)
          .map(({value}) => value),
    },
  };
};
