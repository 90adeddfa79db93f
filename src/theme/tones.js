/** Pairs of palette keys. Every finding severity is also a tone. */
export const TONES = {
  primary: {foreground: 'primary', background: 'primaryTint'},
  pass: {foreground: 'statusPass', background: 'statusPassTint'},
  neutral: {foreground: 'textMuted', background: 'surfaceMuted'},
  high: {foreground: 'severityHigh', background: 'severityHighTint'},
  medium: {foreground: 'severityMedium', background: 'severityMediumTint'},
  low: {foreground: 'severityLow', background: 'severityLowTint'},
  info: {foreground: 'textMuted', background: 'surfaceMuted'},
};
