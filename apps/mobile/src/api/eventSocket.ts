export const HEARTBEAT_INTERVAL_MS = 20_000;
export const REPLY_TIMEOUT_MS = 10_000;
export const MIN_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;
const SESSION_ENDED_CLOSE_CODE = 4401;

export type ServerEventType =
  "alert.created" | "alert.updated" | "file.updated" | "offer.updated" | "member.updated";

export type ServerEvent = { type: ServerEventType; id: string };

type ServerMessage = ServerEvent | { type: "ready" | "pong" };

type EventSocketOptions = {
  url: string;
  token: string;
  /** Called after each connection: events sent before it were missed. */
  onReady(): void;
  onEvent(event: ServerEvent): void;
  onDisconnect(): void;
  /** The owner closes the socket once it has confirmed that the session is over. */
  onSessionEnd(): void;
};

/** Keeps a socket connected, with heartbeat and backoff, until the returned function is called. */
export function openEventSocket(options: EventSocketOptions): () => void {
  let socket: WebSocket;
  let failureCount = 0;
  // One timer suffices: the socket awaits a reply, the next heartbeat or a reconnection.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  // Handlers are detached first, because a dead connection can report its close minutes later.
  function closeSocket() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    closeSocket();
    options.onDisconnect();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // The jitter spreads the reconnections that follow a server restart.
    setTimer(connectSocket, delayMs * (0.5 + Math.random() / 2));
  }

  function sendPing() {
    socket.send(JSON.stringify({ type: "ping" }));
    setTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
  }

  function handleMessage(message: ServerMessage) {
    if ("id" in message) return options.onEvent(message);
    setTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    if (message.type === "ready") {
      failureCount = 0;
      options.onReady();
    }
  }

  function handleClose(code: number) {
    scheduleReconnect();
    if (code === SESSION_ENDED_CLOSE_CODE) options.onSessionEnd();
  }

  function connectSocket() {
    socket = new WebSocket(options.url);
    socket.onopen = () => socket.send(JSON.stringify({ token: options.token }));
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => handleClose(code);
    setTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
  }

  connectSocket();
  return closeSocket;
}
