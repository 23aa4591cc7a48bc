import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { startDeviceServices } from "./src/adapters/deviceServices";
import { Windowsill } from "./src/shell/Windowsill";

const apiUrl: string | undefined = Constants.expoConfig?.extra?.apiUrl;
if (!apiUrl) throw new Error("Set WINDOWSILL_API_URL to the server’s address when building.");

const services = { apiUrl, ...startDeviceServices(apiUrl) };

registerRootComponent(() => <Windowsill services={services} />);
