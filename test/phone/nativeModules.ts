import "react-native-gesture-handler/jestSetup";
import "./cannedServer";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: require("node:crypto").randomFillSync,
}));

jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

const mockKeychain = new Map();
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void mockKeychain.delete(key)),
}));

beforeEach(async () => {
  jest.clearAllMocks();
  mockKeychain.clear();
  await require("@react-native-async-storage/async-storage").clear();
});
