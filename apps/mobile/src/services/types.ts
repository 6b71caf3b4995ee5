import type { ComponentType } from "react";
import type { StreetMapProps } from "./streetMap";

export type AppConfig = {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
};

export type TokenStorage = {
  load(): Promise<string | null>;
  save(token: string): Promise<void>;
  clear(): Promise<void>;
  /** The tokens of sessions that were signed out here and are still open on the server. */
  loadSignedOutTokens(): Promise<string[]>;
  saveSignedOutTokens(tokens: string[]): Promise<void>;
};

export type PushTarget = { type: "alert" | "hotspot"; id: string };
export type PushMessage = { title: string; body: string; target: PushTarget | null };
type Unsubscribe = () => void;

export type PushService = {
  /** Asks for permission and resolves to the device token, or null when push is unavailable. */
  register(): Promise<string | null>;
  /** Calls back for each message that arrives while the app is in the foreground. */
  onReceive(callback: (message: PushMessage) => void): Unsubscribe;
  /** Calls back once for each tapped message, including one tapped before this subscription. */
  onOpen(callback: (message: PushMessage) => void): Unsubscribe;
};

export type PickedFile = {
  name: string;
  sizeBytes: number;
  /** A local URI, suitable for an image preview. */
  uri: string;
  /** The value that this platform's FormData sends as the file's content. */
  formPart: Blob;
};

/** Each method resolves to null when the user cancels. */
export type FilePicker = {
  pickDocument(): Promise<PickedFile | null>;
  pickImage(): Promise<PickedFile | null>;
};

type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
};

/** Each method also resolves when the user dismisses the share sheet. */
export type FileSharing = {
  shareDownload(request: DownloadRequest): Promise<void>;
  sharePdf(request: { html: string; fileName: string }): Promise<void>;
  /** Deletes the files that the other methods left on the device. */
  clearFiles(): Promise<void>;
};

/** Values are wall-clock text, `YYYY-MM-DD` for a date and `HH:mm` for a time. */
export type DatePickerRequest = {
  mode: "date" | "time";
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
};

export type DatePicker = {
  /** Resolves to the chosen value, or null when the user cancels. */
  pick(request: DatePickerRequest): Promise<string | null>;
  /** Mounted once by the root layout, for a picker that is a view and not a system dialog. */
  Host?: ComponentType;
};

export type SystemService = {
  copyText(text: string): Promise<void>;
  /** Rejects when no installed app handles the URL. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  isNotificationPermissionDenied(): Promise<boolean>;
  /** Removes the app's notifications from the system's tray. */
  dismissNotifications(): Promise<void>;
};

export type MapService = {
  /** Absent when the build has no Maps key; the app then draws its own outline map. */
  StreetMap?: ComponentType<StreetMapProps>;
};

export type Services = {
  config: AppConfig;
  tokenStorage: TokenStorage;
  push: PushService;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  datePicker: DatePicker;
  system: SystemService;
  maps: MapService;
};
