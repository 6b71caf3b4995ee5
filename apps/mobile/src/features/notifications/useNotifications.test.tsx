import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus, Platform } from "react-native";
import { useEventSocket } from "@/api/serverEvents";
import { NotificationPermissionPrompt } from "@/features/push/NotificationPermissionPrompt";
import { usePushPermissionStore } from "@/features/push/usePushRegistration";
import type { PushMessage } from "@/services";
import { buildSession, fakeApi, getPathname, pressButton, renderScreen } from "@/testing";
import { FakeWebSocket } from "@/testing/FakeWebSocket";
import { useNotifications } from "./useNotifications";

const PROMPT_TITLE = "Notifications are off on this phone";
const ALERT_PUSH: PushMessage = { title: "T", body: "B", target: { type: "alert", id: "a1" } };
const deniedServices = () => ({
  system: { isNotificationPermissionDenied: jest.fn().mockResolvedValue(true) },
});

function MemberScreen() {
  useEventSocket();
  useNotifications();
  return <NotificationPermissionPrompt />;
}

beforeEach(() => {
  FakeWebSocket.install();
  AppState.currentState = "active";
  usePushPermissionStore.setState(usePushPermissionStore.getInitialState());
  fakeApi.on("PATCH /members/me", {});
  fakeApi.on("GET /alerts/a1", { productName: "Amla Hair Oil", city: "Mysuru", zone: "South" });
});

const listRegistrations = () => fakeApi.getBodies("PATCH /members/me");

function emitPush(
  subscribe: (callback: (message: PushMessage) => void) => unknown,
  message: PushMessage,
) {
  return act(async () => jest.mocked(subscribe).mock.lastCall?.[0](message));
}

function emitAlertEvent(id: string) {
  return act(async () => FakeWebSocket.getLatest().receiveMessage({ type: "alert.created", id }));
}

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === "change") listener(state);
    }
  });
}

test("sends the device token with its platform", async () => {
  await renderScreen(<MemberScreen />, { services: { push: { register: async () => "t1" } } });

  await waitFor(() =>
    expect(listRegistrations()).toEqual([{ pushToken: "t1", pushPlatform: Platform.OS }]),
  );
});

test("clears the token when permission is denied, so that the server emails", async () => {
  await renderScreen(<MemberScreen />, { services: deniedServices() });

  await waitFor(() => expect(listRegistrations()).toMatchObject([{ pushToken: null }]));
});

test("does not ask for permission while the member's notifications are off", async () => {
  const session = buildSession({ notificationsEnabled: false });

  const { services } = await renderScreen(<MemberScreen />, { session });

  expect(services.push.register).not.toHaveBeenCalled();
});

test("does not ask again on return to the foreground after a denial", async () => {
  const { services } = await renderScreen(<MemberScreen />, { services: deniedServices() });

  await setAppState("background");
  await setAppState("active");

  expect(services.push.register).toHaveBeenCalledTimes(1);
});

test("links to the system settings when permission is denied", async () => {
  const { services } = await renderScreen(<MemberScreen />, { services: deniedServices() });

  await pressButton("Open settings");

  expect(services.system.openSettings).toHaveBeenCalled();
});

test("shows no prompt when push is only unconfigured", async () => {
  await renderScreen(<MemberScreen />);
  await waitFor(() => expect(listRegistrations()).toHaveLength(1));

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test("hides the prompt once permission is granted in the settings", async () => {
  const services = deniedServices();
  await renderScreen(<MemberScreen />, { services });
  await screen.findByText(PROMPT_TITLE);

  await setAppState("background");
  services.system.isNotificationPermissionDenied.mockResolvedValue(false);
  await setAppState("active");

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test("closes the socket in the background and reopens it in the foreground", async () => {
  await renderScreen(<MemberScreen />);

  await setAppState("background");
  await setAppState("active");

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("shows a banner for a new alert, which opens it", async () => {
  await renderScreen(<MemberScreen />);
  await emitAlertEvent("a1");

  fireEvent.press(await screen.findByText("Amla Hair Oil · Mysuru · South"));

  expect(getPathname()).toBe("/alerts/a1");
});

test("announces an alert once when both the socket and push bring it", async () => {
  const { services } = await renderScreen(<MemberScreen />);

  await emitAlertEvent("a1");
  await emitPush(services.push.onReceive, ALERT_PUSH);

  expect(await screen.findByText("New counterfeit report")).toBeOnTheScreen();
  expect(fakeApi.getRequests("GET /alerts/a1")).toHaveLength(1);
});

test("counts a burst of alerts in one banner", async () => {
  await renderScreen(<MemberScreen />);

  await act(async () => {
    for (const id of ["a1", "a2", "a3"]) {
      FakeWebSocket.getLatest().receiveMessage({ type: "alert.created", id });
    }
  });

  expect(await screen.findByText("3 new counterfeit reports")).toBeOnTheScreen();
});

test("shows a hotspot push in the foreground as a banner", async () => {
  const { services } = await renderScreen(<MemberScreen />);

  await emitPush(services.push.onReceive, {
    title: "Reports are rising in Delhi",
    body: "14 reports",
    target: { type: "hotspot", id: "h1" },
  });

  expect(await screen.findByText("Reports are rising in Delhi")).toBeOnTheScreen();
});

test.each<[PushMessage["target"], string]>([
  [{ type: "alert", id: "a1" }, "/alerts/a1"],
  [{ type: "hotspot", id: "h1" }, "/hotspots/h1"],
  [null, "/alerts"],
])("a tap on a push for %j opens %s", async (target, pathname) => {
  const { services } = await renderScreen(<MemberScreen />);

  await emitPush(services.push.onOpen, { ...ALERT_PUSH, target });

  expect(getPathname()).toBe(pathname);
});
