export const STATUS_APPEARANCE = {
  pass: {tone: 'pass', icon: 'check-circle-outline'},
  warn: {tone: 'medium', icon: 'alert-outline'},
  fail: {tone: 'high', icon: 'alert-octagon-outline'},
  unreadable: {tone: 'neutral', icon: 'help-circle-outline'},
  manual: {tone: 'neutral', icon: 'gesture-tap'},
};
