export const BACKGROUND_EVENTS = [];
