import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { useConnectivityStore } from "@/api/connectivity";
import { configureApi, httpClient } from "@/api/httpClient";
import { queryClient } from "@/api/queryClient";
import { useSessionTokenStore } from "@/api/sessionToken";
import { hideToast } from "@/components";
import { fakeApi, handleFakeRequest } from "./fakeApi";
import { API_URL } from "./fakeServices";

export { buildSession, SESSION_TOKEN } from "./buildSession";
export { apiError, buildPage, type FakeRequest, fakeApi, stallRequest } from "./fakeApi";
export { API_URL, createFakeServices } from "./fakeServices";
export { fillField, findButton, getButton, pressButton } from "./interactions";
export { getPathname, getSearchParams, renderScreen, SCREEN_PATH } from "./renderScreen";

configure({ asyncUtilTimeout: 10_000 });
httpClient.defaults.adapter = handleFakeRequest;
configureApi(API_URL);

// Garbage collection timers would keep Jest's process alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Number.POSITIVE_INFINITY },
  mutations: { ...mutations, gcTime: Number.POSITIVE_INFINITY },
});
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  fakeApi.reset();
  queryClient.clear();
  hideToast();
  useSessionTokenStore.setState(useSessionTokenStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  await AsyncStorage.clear();
});
