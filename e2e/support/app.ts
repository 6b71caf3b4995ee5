/** Drives the app in the browser. */
import type { Page, Request, Route } from "@playwright/test";
import type { Account } from "./accounts";
import { getInstallation } from "./installation";

/** Opens `route` as `account`, or signed out when it is null. */
export async function openApp(page: Page, account: Account | null, route = "/"): Promise<void> {
  const { appUrl, apiUrl, pushGatewayUrl } = getInstallation();
  // A blank page of the app's origin, to reach its storage before the app starts.
  await page.route(`${appUrl}/blank`, (blank) => blank.fulfill({ contentType: "text/html" }));
  await page.goto(`${appUrl}/blank`);
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      Object.assign(localStorage, entries);
    },
    {
      "parakh.dev.apiUrl": apiUrl,
      "parakh.dev.pushGatewayUrl": pushGatewayUrl,
      ...(account && { "parakh.dev.sessionToken": account.token }),
    },
  );
  await page.goto(`${appUrl}${route}`);
}

/** Intercepts the API requests whose path matches. Undo it with `page.unrouteAll()`. */
export async function interceptApi(
  page: Page,
  pathPattern: RegExp,
  handleRoute: (route: Route, request: Request) => unknown,
): Promise<void> {
  const { apiUrl } = getInstallation();
  await page.route((url) => url.origin === apiUrl && pathPattern.test(url.pathname), handleRoute);
}

/** Leaves matching requests unanswered, for a screen's loading and saving states. */
export function stallApi(page: Page, pathPattern: RegExp): Promise<void> {
  return interceptApi(page, pathPattern, () => {});
}

/** Answers matching requests with 500, for a screen's error state. */
export function failApi(page: Page, pathPattern: RegExp): Promise<void> {
  const json = { code: "internal_error", message: "The request failed unexpectedly." };
  return interceptApi(page, pathPattern, (route) => route.fulfill({ status: 500, json }));
}

/** Makes the API unreachable. The app itself can still be reloaded. */
export async function disconnectApi(page: Page): Promise<void> {
  await interceptApi(page, /./, (route) => route.abort());
  await page.routeWebSocket(/\/events$/, (socket) => socket.close());
}
