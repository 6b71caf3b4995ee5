import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { App } from "@/App";
import { createDeviceServices } from "@/services/device/createDeviceServices";

// app.config.ts has validated the address at build time.
const services = createDeviceServices({ apiUrl: Constants.expoConfig?.extra?.apiUrl });

registerRootComponent(() => <App services={services} />);
