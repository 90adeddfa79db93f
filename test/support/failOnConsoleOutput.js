import {format} from 'node:util';

// @react-navigation/stack and react-native-notifier use these deprecated APIs.
const THIRD_PARTY_WARNING =
  /^(InteractionManager|SafeAreaView) has been deprecated/;

const messages = [];

const collectMessage = (...args) => {
  const message = format(...args);
  if (!THIRD_PARTY_WARNING.test(message)) {
    messages.push(message);
  }
};

// A test that expects a logged error takes it over with
// jest.spyOn(console, 'error').mockImplementation(...).
const captureConsole = () => {
  console.error = collectMessage;
  console.warn = collectMessage;
};

captureConsole();

afterEach(() => {
  captureConsole();
  const [firstMessage] = messages.splice(0);
  if (firstMessage) {
    throw new Error(`Unexpected console output:\n${firstMessage}`);
  }
});
