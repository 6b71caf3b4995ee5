import type { Services } from "@/services";
import { getDevApiUrl, getDevGatewayUrl } from "../devUrls";
import { createFakePush } from "../fakePush";
import { datePicker } from "./datePicker";
import { filePicker, fileSharing } from "./files";
import { readOverride, tokenStorage } from "./storage";
import { copiedTexts, openedUrls, system } from "./system";

/** A stand-in for every device service. Tests and the console reach them through `parakhDev`. */
export function createBrowserServices(): Services {
  const launchPayload = readOverride("launchPayload");
  const fakePush = createFakePush({
    gatewayUrl: readOverride("pushGatewayUrl") ?? getDevGatewayUrl(location.hostname),
    isPermissionDenied: readOverride("pushPermission") === "denied",
    launchPayload: launchPayload ? JSON.parse(launchPayload) : undefined,
  });
  Object.assign(window, { parakhDev: { copiedTexts, openedUrls, push: fakePush } });

  return {
    config: { apiUrl: readOverride("apiUrl") ?? getDevApiUrl(location.hostname) },
    tokenStorage,
    push: fakePush.service,
    filePicker,
    fileSharing,
    datePicker,
    system,
    maps: {},
  };
}
