export const CAFE = {scenario: 'cafe'};

export const OFFICE = {scenario: 'office'};

export const IPHONE = {scenario: 'iphone'};

/** Builds a `prepare` function that runs `steps` in order. */
export const chainSteps =
  (...steps) =>
  async phone => {
    for (const step of steps) {
      await step(phone);
    }
  };

export const triggerEvent = label => phone => phone.triggerEvent(label);

export const pressButton = name => phone => phone.pressButton(name);

export const scrollToText = text => phone => phone.scrollToText(text);

export const runOnPhone = operation => phone => phone.runOnPhone(operation);

export const trustNetwork = triggerEvent('Trust the connected network');

export const defineState = (name, query, expectedText, ...steps) => ({
  name,
  query,
  expectedText,
  prepare: chainSteps(...steps),
});

export const openTools = phone => phone.openTab('Tools');

export const setAppActive = isActive => phone =>
  phone.runOnPhone(
    ({platform}, value) => platform.appState.simulator.setActive(value),
    isActive,
  );

export const LONG_HOST_NAME =
  'conference-room-ceiling-projector-third-floor-east-wing-0042';

export const pressRadio = name => phone => phone.pressByRole('radio', name);
