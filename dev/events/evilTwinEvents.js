export const EVIL_TWIN_EVENTS = [];
