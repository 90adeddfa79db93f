/** The steps that the QR and NFC states share. The tool shows `promptText` once it is reading. */
export const createScannerSteps = (toolName, promptText) => {
  const triggerRead = async (phone, eventLabel) => {
    await phone.waitForText(promptText);
    await phone.triggerEvent(eventLabel);
  };

  const fillHistory = async (phone, eventLabels) => {
    for (const eventLabel of eventLabels) {
      await triggerRead(phone, eventLabel);
      await phone.pressButton('Scan another');
    }
  };

  const buildState = (name, expectedText, performSteps, query) => ({
    name,
    query,
    expectedText,
    prepare: async phone => {
      await phone.openTab('Tools');
      await phone.pressButton(toolName);
      await performSteps?.(phone);
    },
  });

  const buildEventState = ([name, eventLabel, expectedText]) =>
    buildState(name, expectedText, phone => triggerRead(phone, eventLabel));

  return {triggerRead, fillHistory, buildState, buildEventState};
};
