import { FakeWebSocket } from "@/testing/FakeWebSocket";
import {
  HEARTBEAT_INTERVAL_MS,
  MAX_RECONNECT_DELAY_MS,
  MIN_RECONNECT_DELAY_MS,
  openEventSocket,
  REPLY_TIMEOUT_MS,
} from "./eventSocket";

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
  FakeWebSocket.install();
});
afterEach(() => jest.clearAllTimers());

function openReadySocket() {
  const callbacks = {
    onReady: jest.fn(),
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
    onSessionEnd: jest.fn(),
  };
  const close = openEventSocket({ url: "wss://example.com/events", token: "t1", ...callbacks });
  const socket = FakeWebSocket.getLatest();
  socket.onopen?.();
  socket.receiveMessage({ type: "ready" });
  return { ...callbacks, close, socket };
}

function measureReconnectDelay(): number {
  const startTime = Date.now();
  FakeWebSocket.getLatest().onclose?.({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

test("authenticates in the first message", () => {
  expect(openReadySocket().socket.sentMessages).toEqual([{ token: "t1" }]);
});

test("passes events on", () => {
  const { socket, onEvent } = openReadySocket();

  socket.receiveMessage({ type: "alert.created", id: "a1" });

  expect(onEvent).toHaveBeenCalledWith({ type: "alert.created", id: "a1" });
});

test("stays connected while pings are answered", () => {
  const { socket } = openReadySocket();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  socket.receiveMessage({ type: "pong" });
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(socket.sentMessages.slice(1)).toEqual([{ type: "ping" }, { type: "ping" }]);
  expect(socket.isClosed).toBe(false);
});

test("reconnects when a ping goes unanswered, without waiting for a close event", () => {
  openReadySocket();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS + MIN_RECONNECT_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test("doubles the reconnection delay up to the maximum", () => {
  openReadySocket();

  const delays = Array.from({ length: 6 }, measureReconnectDelay);

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, MAX_RECONNECT_DELAY_MS]);
});

test("resets the delay after a successful connection", () => {
  openReadySocket();
  measureReconnectDelay();

  FakeWebSocket.getLatest().receiveMessage({ type: "ready" });

  expect(measureReconnectDelay()).toBe(MIN_RECONNECT_DELAY_MS);
});

test("reports each reconnection as ready, so that missed changes are refetched", () => {
  const { onReady } = openReadySocket();
  measureReconnectDelay();

  FakeWebSocket.getLatest().receiveMessage({ type: "ready" });

  expect(onReady).toHaveBeenCalledTimes(2);
});

test("reports close code 4401 as the end of the session", () => {
  const { socket, onSessionEnd } = openReadySocket();

  socket.onclose?.({ code: 4401 });

  expect(onSessionEnd).toHaveBeenCalledTimes(1);
});

test("leaves no timer running once closed", () => {
  const { close, socket } = openReadySocket();

  close();

  expect([socket.isClosed, jest.getTimerCount()]).toEqual([true, 0]);
});
