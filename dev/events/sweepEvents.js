export const SWEEP_EVENTS = [];
