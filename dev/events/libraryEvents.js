export const LIBRARY_EVENTS = [];
