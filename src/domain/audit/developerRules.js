// From Android 17 QPR1, apps read 0 for these settings whatever their value.
const FIRST_REDACTING_API_LEVEL = 37;

const evaluateDeveloperSetting = ({value, apiLevel, name, verb, risk}) => {
  if (value !== 0) {
    return {
      status: 'warn',
      summary: 'Turned on',
      title: `${name} ${verb} on`,
      detail: risk,
      evidenceRows: [{label: name, value: 'On'}],
      raisesFinding: true,
    };
  }
  if (apiLevel >= FIRST_REDACTING_API_LEVEL) {
    return {
      status: 'manual',
      summary: 'Android hides this from apps',
      title: `Make sure ${name} ${verb} off`,
      detail:
        'This version of Android can tell apps that the setting is off even when it is on. Look in Settings › System › Developer options.',
    };
  }
  return {
    status: 'pass',
    summary: 'Off',
    title: `${name} ${verb} off`,
    detail: 'That is the safe choice unless you are building apps.',
  };
};

export const evaluateDeveloperOptions = ({developerOptionsSetting, apiLevel}) =>
  evaluateDeveloperSetting({
    value: developerOptionsSetting,
    apiLevel,
    name: 'Developer options',
    verb: 'are',
    risk: 'They unlock settings that weaken the phone’s protection, such as debugging and fake locations.',
  });

export const evaluateUsbDebugging = ({usbDebuggingSetting, apiLevel}) =>
  evaluateDeveloperSetting({
    value: usbDebuggingSetting,
    apiLevel,
    name: 'USB debugging',
    verb: 'is',
    risk: 'A computer that you approved once can install apps and copy files over a cable.',
  });

export const evaluateWirelessDebugging = ({
  wirelessDebuggingSetting,
  apiLevel,
}) =>
  evaluateDeveloperSetting({
    value: wirelessDebuggingSetting,
    apiLevel,
    name: 'Wireless debugging',
    verb: 'is',
    risk: 'A paired computer on the same Wi-Fi can install apps and copy files without touching the phone.',
  });
