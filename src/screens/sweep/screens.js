export const SWEEP_SCREENS = {};
