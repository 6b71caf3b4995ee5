import type { AppConfig, Services } from "../types";
import { createDatePicker } from "./datePicker";
import { filePicker } from "./filePicker";
import { fileSharing } from "./fileSharing";
import { createMapService } from "./mapService";
import { createPushService } from "./pushService";
import { system } from "./system";
import { tokenStorage } from "./tokenStorage";

export function createDeviceServices(config: AppConfig): Services {
  return {
    config,
    tokenStorage,
    push: createPushService(),
    filePicker,
    fileSharing,
    datePicker: createDatePicker(),
    system,
    maps: createMapService(),
  };
}
