import { useEffect } from "react";
import { dispatchServerEvent } from "@/api/serverEvents";
import { useServices } from "@/services";
import { openPushTarget } from "./openPushTarget";
import { usePushRegistration } from "./usePushRegistration";

/** Mounted with the member's screens, so a tap made before sign-in is handled after it. */
export function useNotifications(): void {
  const { push } = useServices();
  usePushRegistration();

  useEffect(() => push.onOpen(({ target }) => openPushTarget(target)), [push]);
  useEffect(
    () =>
      push.onReceive(({ target }) => {
        if (target?.type === "alert") dispatchServerEvent({ type: "alert.created", id: target.id });
      }),
    [push],
  );
}
