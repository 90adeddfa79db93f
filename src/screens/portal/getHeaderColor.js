export const getHeaderColor = check =>
  check?.verdict === 'unsafe' ? 'alarmHeader' : 'header';
