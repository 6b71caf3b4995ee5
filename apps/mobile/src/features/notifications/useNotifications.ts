import { useEffect, useState } from "react";
import { dispatchServerEvent, useServerEvent } from "@/api/serverEvents";
import { usePushRegistration } from "@/features/push/usePushRegistration";
import { type PushMessage, useServices } from "@/services";
import { createAlertAnnouncer, showBanner } from "./banners";
import { openPushTarget } from "./openPushTarget";

// An alert takes the socket event's path, so that it also refreshes screens and has one banner.
function handleForegroundPush(message: PushMessage): void {
  if (message.target?.type === "alert") {
    dispatchServerEvent({ type: "alert.created", id: message.target.id });
  } else {
    showBanner(message);
  }
}

/** Mounted with the member's screens, so a tap made before sign-in is handled after it. */
export function useNotifications(): void {
  const { push } = useServices();
  const [announceAlert] = useState(createAlertAnnouncer);

  usePushRegistration();
  useServerEvent("alert.created", announceAlert);
  useEffect(() => push.onReceive(handleForegroundPush), [push]);
  useEffect(() => push.onOpen(({ target }) => openPushTarget(target)), [push]);
}
