export const useSweepConsent = () => [null, async () => false];
