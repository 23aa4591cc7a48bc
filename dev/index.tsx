import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { startDeviceServices } from "../apps/windowsill/src/adapters/deviceServices";
import { Windowsill } from "../apps/windowsill/src/shell/Windowsill";
import { localBilling } from "./phone/localBilling";
import { createLocalPush } from "./phone/localPush";

// Whoever opens a browser phone names its server, so that one web build can talk to many.
const apiUrl: string =
  globalThis.localStorage?.getItem("windowsill.dev.apiUrl") ??
  Constants.expoConfig?.extra?.apiUrl ??
  "http://127.0.0.1:8787";
const device = startDeviceServices(apiUrl);
const push = createLocalPush(apiUrl, device.notifier);
const services = { apiUrl, ...device, push, billing: localBilling };

registerRootComponent(() => <Windowsill services={services} />);
