// The library's own constants and error classes, around a manager whose methods are mocks.
jest.mock('react-native-nfc-manager/dist/src/NativeNfcManager', () => ({
  NfcManagerEmitter: {addListener: jest.fn()},
}));
jest.mock('react-native-nfc-manager', () => ({
  ...jest.requireActual('react-native-nfc-manager'),
  __esModule: true,
  default: {
    cancelTechnologyRequest: jest.fn(),
    connect: jest.fn(),
    getNdefMessage: jest.fn(),
    getTag: jest.fn(),
    ndefHandler: {getNdefStatus: jest.fn()},
    registerTagEvent: jest.fn(),
    requestTechnology: jest.fn(),
    setEventListener: jest.fn(),
    unregisterTagEvent: jest.fn(),
  },
}));
