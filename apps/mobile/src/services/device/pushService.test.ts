import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createPushService } from "./pushService";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const native = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const ALERT_MESSAGE = { title: "Title", body: "Body", target: { type: "alert", id: "r1" } };

const buildNotification = (data: object = { reportId: "r1" }) => ({
  request: { identifier: "n1", content: { title: "Title", body: "Body", data } },
});

beforeEach(() => {
  jest.resetAllMocks();
  native.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  native.requestPermissionsAsync.mockResolvedValue({ granted: true });
  native.getDevicePushTokenAsync.mockResolvedValue({ data: "device-token" });
});

test("has exactly the three methods of the specification", () => {
  expect(Object.keys(createPushService())).toEqual(["register", "onReceive", "onOpen"]);
});

test("registers with the native device token", async () => {
  expect(await createPushService().register()).toBe("device-token");
});

test("creates the channel before asking, on Android only", async () => {
  const calls: string[] = [];
  native.setNotificationChannelAsync.mockImplementation((id) => calls.push(`channel ${id}`));
  native.requestPermissionsAsync.mockImplementation(() => calls.push("ask"));

  await createPushService().register();

  expect(calls).toEqual(Platform.OS === "android" ? ["channel alerts", "ask"] : ["ask"]);
});

test("returns null when permission is denied", async () => {
  native.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createPushService().register()).toBeNull();
});

test("does not ask again after a final denial", async () => {
  native.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await createPushService().register();

  expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("returns null when the build has no push credentials", async () => {
  native.getDevicePushTokenAsync.mockRejectedValue(new Error("FirebaseApp is not initialized"));

  expect(await createPushService().register()).toBeNull();
});

test("lists a foreground notification without a system banner", async () => {
  createPushService();

  const [{ handleNotification }] = native.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: true,
  });
});

test.each([
  [{ reportId: "r1" }, { type: "alert", id: "r1" }],
  [{ hotspotId: "h1" }, { type: "hotspot", id: "h1" }],
  [{}, null],
])("reads the target of a message with data %j", (data, target) => {
  const callback = jest.fn();
  createPushService().onReceive(callback);

  native.addNotificationReceivedListener.mock.calls[0][0](buildNotification(data));

  expect(callback).toHaveBeenCalledWith({ title: "Title", body: "Body", target });
});

test("reports a tap made while the app is running", () => {
  const callback = jest.fn();
  createPushService().onOpen(callback);

  native.addNotificationResponseReceivedListener.mock.calls[0][0]({
    notification: buildNotification(),
  });

  expect(callback.mock.calls).toEqual([[ALERT_MESSAGE]]);
});

test("reports a cold-start tap once, and clears it", () => {
  const callback = jest.fn();
  const response = { notification: buildNotification() };
  native.getLastNotificationResponse.mockReturnValue(response);

  createPushService().onOpen(callback);
  native.addNotificationResponseReceivedListener.mock.calls[0][0](response);

  expect(callback.mock.calls).toEqual([[ALERT_MESSAGE]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});
