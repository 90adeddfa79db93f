export const HOST_SCHEMA = [];
