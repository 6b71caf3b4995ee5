import type { Services } from "@/services";

export const API_URL = "https://api.example.com";

export type ServiceOverrides = { [Name in keyof Services]?: Partial<Services[Name]> };

const createResolvingMock = <Value>(value?: Value) => jest.fn().mockResolvedValue(value);
const createSubscribeMock = () => jest.fn(() => () => {});

export function createFakeServices(overrides: ServiceOverrides = {}): Services {
  return {
    config: { apiUrl: API_URL, ...overrides.config },
    tokenStorage: {
      load: createResolvingMock(null),
      save: createResolvingMock(),
      clear: createResolvingMock(),
      loadSignedOutTokens: createResolvingMock([]),
      saveSignedOutTokens: createResolvingMock(),
      ...overrides.tokenStorage,
    },
    push: {
      register: createResolvingMock(null),
      onReceive: createSubscribeMock(),
      onOpen: createSubscribeMock(),
      ...overrides.push,
    },
    filePicker: {
      pickDocument: createResolvingMock(null),
      pickImage: createResolvingMock(null),
      ...overrides.filePicker,
    },
    fileSharing: {
      shareDownload: createResolvingMock(),
      sharePdf: createResolvingMock(),
      clearFiles: createResolvingMock(),
      ...overrides.fileSharing,
    },
    datePicker: { pick: createResolvingMock(null), ...overrides.datePicker },
    system: {
      copyText: createResolvingMock(),
      openUrl: createResolvingMock(),
      openSettings: createResolvingMock(),
      isNotificationPermissionDenied: createResolvingMock(false),
      dismissNotifications: createResolvingMock(),
      ...overrides.system,
    },
    maps: { ...overrides.maps },
  };
}
