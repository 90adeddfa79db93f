export const MIN_PORT = 1024;
export const MAX_PORT = 65535;
export const MAX_DECOYS = 20;

export const MAX_EVENTS = 5000;
export const MAX_EVENTS_PER_SOURCE = 200;

// HoneypotLimits.kt holds the same values for Android.
export const MAX_CLIENTS = 64;
export const MAX_PREVIEW_BYTES = 64;
export const CLIENT_TIMEOUT_MS = 5000;
export const MAX_QUEUED_SOURCES = 256;
export const MAX_QUEUED_PER_SOURCE = 16;
export const SIGNAL_INTERVAL_MS = 500;
