import { listAlerts } from "@/api/generated";
import type { PushMessage, PushService } from "@/services";
import { toPushTarget } from "@/services/pushTarget";

/** The fields of the server's gateway payload that reach a phone. */
type Payload = { title: string; message: string; data: { body: Record<string, unknown> } };
type Listener = (message: PushMessage) => void;

type FakePushOptions = {
  /** The gateway of scripts/pushGateway.ts. */
  gatewayUrl: string;
  isPermissionDenied?: boolean;
  /** The payload of a notification whose tap started the app. */
  launchPayload?: Payload;
};

function toPushMessage({ title, message, data }: Payload): PushMessage {
  return { title, body: message, target: toPushTarget(data.body) };
}

export function createFakePush({ gatewayUrl, isPermissionDenied, launchPayload }: FakePushOptions) {
  const token = `fake-${Math.random().toString(36).slice(2)}`;
  const receiveListeners = new Set<Listener>();
  const openListeners = new Set<Listener>();
  const receivedMessages: PushMessage[] = [];
  let unhandledTap = launchPayload && toPushMessage(launchPayload);
  let registration: Promise<string | null> | undefined;

  function receiveMessage(message: PushMessage): void {
    receivedMessages.push(message);
    for (const listener of receiveListeners) listener(message);
  }

  /** Resolves to the token, or to null when the gateway does not answer; the server then emails. */
  function connectToGateway(): Promise<string | null> {
    return new Promise((resolve) => {
      const socket = new WebSocket(`${gatewayUrl.replace(/^http/, "ws")}/devices/${token}`);
      socket.onopen = () => resolve(token);
      socket.onmessage = ({ data }) => receiveMessage(toPushMessage(JSON.parse(data)));
      socket.onclose = () => {
        registration = undefined;
        resolve(null);
      };
    });
  }

  function tapLastMessage(): void {
    const message = receivedMessages.at(-1);
    if (!message) throw new Error("tapLastMessage was called before any message was received");
    if (openListeners.size === 0) unhandledTap = message;
    for (const listener of openListeners) listener(message);
  }

  /** Points at the brand's newest report, so that a tap has something to open. */
  async function emitCannedAlert(): Promise<void> {
    const [alert] = (await listAlerts({ query: { limit: 1 } })).data.items;
    receiveMessage({
      title: "Counterfeit reported",
      body: "A consumer has reported a fake of your product.",
      target: alert ? { type: "alert", id: alert.id } : null,
    });
  }

  const service: PushService = {
    async register() {
      if (isPermissionDenied) return null;
      registration ??= connectToGateway();
      return registration;
    },
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },
    onOpen(listener) {
      openListeners.add(listener);
      if (unhandledTap) listener(unhandledTap);
      unhandledTap = undefined;
      return () => openListeners.delete(listener);
    },
  };

  return { service, receivedMessages, emitCannedAlert, tapLastMessage };
}
