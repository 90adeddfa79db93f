import {act, fireEvent, render, screen} from '@testing-library/react-native';

import App from '../../App';
import {createFakeViews} from '../../dev/fakes/fakeViews';
import SimulatedScreen from '../../dev/preview/SimulatedScreen';
import {registerBackgroundTask} from '../../src/services/background/registerBackgroundTask';
import {createRuntime} from '../../src/store/createRuntime';
import {createTestPlatform} from './createTestServices';

const SETTLE_STEP_MS = 200;
// React flushes effects between steps, and each flush may start further queries.
const SETTLE_STEP_COUNT = 5;

/** Advances the fake timers by `durationMs` and applies the resulting renders. */
export const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const waitForRenders = async () => {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await advanceTime(SETTLE_STEP_MS);
  }
};

/** Runs `operation`, such as a simulator call, and lets the screens react to it. */
export const runInApp = async operation => {
  let completion;
  await act(async () => {
    completion = operation();
  });
  await waitForRenders();
  return completion;
};

export const renderAppOnPlatform = async platform => {
  const runtime = createRuntime({
    ...platform,
    views: createFakeViews(platform),
  });
  registerBackgroundTask(platform, runtime.services);
  render(
    <SimulatedScreen>
      <App runtime={runtime} />
    </SimulatedScreen>,
  );
  await waitForRenders();
  return {platform, ...runtime};
};

/** Renders the whole app over fakes. `options` go to `createTestPlatform`. */
export const renderApp = async options =>
  renderAppOnPlatform(await createTestPlatform(options));

/** Presses the element with `role` and accessible `name`; in a dialog, if one has it too. */
export const pressByRole = (role, name) => {
  const element = screen.getAllByRole(role, {name}).at(-1);
  return runInApp(() => {
    fireEvent.press(element);
  });
};

export const pressButton = name => pressByRole('button', name);

export const openTab = name => pressByRole('tab', new RegExp(`^${name}`));

export const typeText = (label, text) => {
  const input = screen.getAllByLabelText(label).at(-1);
  return runInApp(() => {
    fireEvent.changeText(input, text);
  });
};

/** Renders the app and opens the tool whose card matches `name`. */
export const openTool = async (name, options) => {
  const app = await renderApp(options);
  await openTab('Tools');
  await pressButton(name);
  return app;
};
