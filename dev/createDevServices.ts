import Constants from "expo-constants";
import type { Services } from "@/services";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { getDevAddresses } from "./devAddresses";
import { createFakePush } from "./fakePush";

/** On a phone: the real device services, except push. */
export function createDevServices(): Services {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
  const { apiUrl } = getDevAddresses(hostname);
  return { ...createDeviceServices({ apiUrl }), push: createFakePush().service };
}
