export const createHoneypotServices = () => ({
  honeypot: {
    countEnabledPorts: async () => 0,
    syncListeners: async () => ({
      status: 'skipped',
      summary: null,
      skippedChecks: [],
    }),
    drainConnections: async () => {},
  },
});
