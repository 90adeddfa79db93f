import {AppState} from 'react-native';

import {appState} from '../../../src/native/core/appState';

const collectUpdates = states => {
  const updates = [];
  AppState.currentState = 'active';
  appState.subscribe(isActive => updates.push(isActive));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  states.forEach(state => handleChange(state));
  return updates;
};

it('is not active in a process that started in the background', () => {
  AppState.currentState = 'background';

  expect(appState.isActive()).toBe(false);
});

it('reports leaving and returning once each', () => {
  expect(
    collectUpdates(['inactive', 'background', 'inactive', 'active']),
  ).toEqual([false, true]);
});

it('reports nothing for a system prompt on iOS', () => {
  expect(collectUpdates(['inactive', 'active'])).toEqual([]);
});
