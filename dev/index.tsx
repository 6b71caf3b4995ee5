import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { App } from "@/App";
import type { Services } from "@/services";

// `require` defers loading: some of the phone's native modules throw when a browser imports them.
const services: Services =
  Platform.OS === "web"
    ? require("./browser/createBrowserServices").createBrowserServices()
    : require("./createPhoneServices").createPhoneServices();

registerRootComponent(() => <App services={services} />);
