export const GUARDIAN_SCHEMA = [];
