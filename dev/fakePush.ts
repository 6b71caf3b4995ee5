import type { PushService } from "@/services";

export function createFakePush() {
  const service: PushService = {
    register: async () => null,
    onReceive: () => () => {},
    onOpen: () => () => {},
  };
  return { service };
}
