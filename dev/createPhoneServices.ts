import Constants from "expo-constants";
import { DevSettings } from "react-native";
import type { Services } from "@/services";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { getDevApiUrl, getDevGatewayUrl } from "./devUrls";
import { createFakePush } from "./fakePush";

/** The real device services, except push and the street map, which need vendors' credentials. */
export function createPhoneServices(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
  const fakePush = createFakePush({ gatewayUrl: getDevGatewayUrl(hostname) });
  DevSettings.addMenuItem("Push: receive an alert", fakePush.emitCannedAlert);
  DevSettings.addMenuItem("Push: tap the last notification", fakePush.tapLastMessage);

  return {
    ...createDeviceServices({ apiUrl: getDevApiUrl(hostname) }),
    push: fakePush.service,
    maps: {},
  };
}
