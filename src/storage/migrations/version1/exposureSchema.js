export const EXPOSURE_SCHEMA = [];
