import type { Services } from "@/services";
import { datePicker } from "./browser/datePicker";
import { filePicker, fileSharing } from "./browser/files";
import { readOverride, tokenStorage } from "./browser/storage";
import { copiedTexts, openedUrls, system } from "./browser/system";
import { getDevAddresses } from "./devAddresses";
import { createFakePush } from "./fakePush";

/** In Chromium: a stand-in for every device service, with handles for tests on `parakhDev`. */
export function createDevServices(): Services {
  const addresses = getDevAddresses(location.hostname);
  const fakePush = createFakePush();
  Object.assign(window, { parakhDev: { copiedTexts, openedUrls, push: fakePush } });

  return {
    config: { apiUrl: readOverride("apiUrl") ?? addresses.apiUrl },
    tokenStorage,
    push: fakePush.service,
    filePicker,
    fileSharing,
    datePicker,
    system,
    maps: {},
  };
}
