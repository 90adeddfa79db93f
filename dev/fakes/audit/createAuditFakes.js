import {buildSamplePhone} from './samplePhones';

const READ_DURATION_MS = 700;

export const createAuditFakes = ({scenario, disk, clock, simulateLatency}) => {
  const phone = buildSamplePhone(scenario, clock.now());
  const openedPackageNames = [];
  let {readErrors} = phone;

  const readFacts = async () => {
    await simulateLatency(READ_DURATION_MS);
    const readableEntries = Object.entries({
      ...phone.facts,
      ...disk.phoneSettings,
    }).filter(([factName]) => !(factName in readErrors));
    return {facts: Object.fromEntries(readableEntries), readErrors};
  };

  return {
    deviceAudit: {
      readFacts,
      openAppSettings: async packageName => {
        openedPackageNames.push(packageName);
      },
      simulator: {
        updateFacts: changes => {
          disk.phoneSettings = {...disk.phoneSettings, ...changes};
        },
        /** Replaces the failing reads with a map from fact name to error message. */
        setReadErrors: newReadErrors => {
          readErrors = newReadErrors;
        },
        getOpenedPackageNames: () => openedPackageNames,
      },
    },
  };
};
