export const EVIL_TWIN_SCHEMA = [];
