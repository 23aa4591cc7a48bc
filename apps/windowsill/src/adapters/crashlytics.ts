import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import { withoutContent } from "../device/withoutContent";
import type { CrashReporter } from "../ports/crashes";

export function startCrashlytics(): CrashReporter {
  const crashlytics = getCrashlytics();
  // That call installed a handler which sends each uncaught error whole, message and all.
  const sendUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => sendUncaught(withoutContent(error), isFatal));
  return { report: (error) => recordError(crashlytics, withoutContent(error)) };
}
