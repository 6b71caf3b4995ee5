import { registerRootComponent } from "expo";
import { App } from "@/App";
import { readAppConfig } from "@/services/device/appConfig";
import { createDeviceServices } from "@/services/device/createDeviceServices";

const services = createDeviceServices(readAppConfig());

registerRootComponent(() => <App services={services} />);
