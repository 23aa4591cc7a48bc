import { recordError } from "@react-native-firebase/crashlytics";
import { startCrashlytics } from "./crashlytics";

const mockSendUncaught = jest.fn();
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => global.ErrorUtils.setGlobalHandler(mockSendUncaught),
  recordError: jest.fn(),
}));

test("neither a reported nor an uncaught error reaches Crashlytics with its message", () => {
  startCrashlytics().report(new TypeError("our secret"));
  ErrorUtils.getGlobalHandler()(new TypeError("our secret"), true);
  for (const sent of [recordError.mock.lastCall[1], mockSendUncaught.mock.lastCall[0]]) {
    expect(sent.message).toBe("TypeError");
    expect(sent.stack).toContain("crashlytics.test.tsx");
    expect(sent.stack).not.toContain("secret");
  }
});
