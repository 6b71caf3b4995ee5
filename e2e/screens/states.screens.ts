/** The states that no feature's own file captures. */
import type { Page } from "@playwright/test";
import {
  type Account,
  captureScreen,
  disconnectApi,
  expect,
  failApi,
  openApp,
  readJson,
  stallApi,
  test,
} from "../support";
import { getButton } from "../support/locators";

type State = "loading" | "error" | "offline" | "analyst";

const QUERY_STATES: State[] = ["loading", "error", "offline"];
/** Every path but the session's, without which no screen opens. */
const DATA_PATHS = /^\/(?!auth\/)/;
const LAST_YEAR = new Date().getFullYear() - 1;
const RANGE = `from=${LAST_YEAR}-07-01&to=${LAST_YEAR}-12-31`;

/** In `route`, ":id" stands for the first record of the collection that precedes it. */
const SCREENS: { name: string; route: string; states: State[] }[] = [
  { name: "dashboard", route: "/", states: ["analyst"] },
  { name: "file-detail", route: "/files/:id", states: ["error", "offline", "analyst"] },
  {
    name: "reports-records",
    route: `/reports/records?category=Hair care&${RANGE}`,
    states: QUERY_STATES,
  },
  { name: "reports-history", route: "/reports/history", states: QUERY_STATES },
  { name: "alerts", route: "/alerts", states: ["analyst"] },
  { name: "alerts-detail", route: "/alerts/:id", states: ["error"] },
  { name: "alerts-list", route: "/alerts/list?title=North zone&zone=North", states: QUERY_STATES },
  { name: "hotspots-list", route: "/hotspots", states: QUERY_STATES },
  { name: "offers-detail", route: "/offers/:id", states: [...QUERY_STATES, "analyst"] },
  { name: "offers-edit", route: "/offers/:id/edit", states: QUERY_STATES },
  { name: "consumers", route: "/consumers", states: ["analyst"] },
  { name: "consumers-detail", route: "/consumers/:id", states: QUERY_STATES },
  { name: "consumers-edit", route: "/consumers/:id/edit", states: QUERY_STATES },
  { name: "settings-team", route: "/settings/team", states: ["error", "offline", "analyst"] },
  { name: "settings-keys", route: "/settings/api-keys", states: ["loading", "offline", "analyst"] },
  { name: "offers-form", route: "/offers/new", states: ["offline"] },
  { name: "consumers-form", route: "/consumers/new", states: ["offline"] },
  { name: "settings-brand", route: "/settings/brand", states: ["offline"] },
  { name: "settings-invite", route: "/settings/invite", states: ["offline"] },
  { name: "settings-password", route: "/settings/password", states: ["offline"] },
  { name: "settings-keys-new", route: "/settings/api-keys/new", states: ["offline"] },
  { name: "settings-delete", route: "/settings/delete-account", states: QUERY_STATES },
];

async function resolveRoute(account: Account, route: string): Promise<string> {
  const [collectionPath = "", suffix] = route.split("/:id");
  if (suffix === undefined) return route;
  const { items } = await readJson<{ items: { id: string }[] }>(account.api.get(collectionPath));
  return `${collectionPath}/${items[0]?.id}${suffix}`;
}

async function openLoadedScreen(page: Page, account: Account, route: string): Promise<void> {
  await openApp(page, account, route);
  await expect(page.getByRole("heading").last()).toBeVisible();
  await expect(page.getByLabel("Loading")).toHaveCount(0);
}

for (const { name, route, states } of SCREENS) {
  for (const state of states) {
    test(`${name}, ${state}`, async ({ page, demo }) => {
      const resolvedRoute = await resolveRoute(demo.admin, route);
      if (state === "loading") {
        await stallApi(page, DATA_PATHS);
        await openApp(page, demo.admin, resolvedRoute);
        await expect(getButton(page, "Back")).toBeVisible();
      } else if (state === "error") {
        await failApi(page, DATA_PATHS);
        await openApp(page, demo.admin, resolvedRoute);
        await expect(getButton(page, "Retry").last()).toBeVisible();
      } else if (state === "offline") {
        await openLoadedScreen(page, demo.admin, resolvedRoute);
        await disconnectApi(page);
        await page.reload();
        await expect(page.getByText("You’re offline").last()).toBeVisible();
      } else {
        await openLoadedScreen(page, demo.analyst, resolvedRoute);
      }
      await captureScreen(page, `${name}-${state}`);
    });
  }
}

test("empty lists behind a report", async ({ page, admin }) => {
  await openLoadedScreen(page, admin, `/reports/records?category=Hair care&${RANGE}`);
  await captureScreen(page, "reports-records-empty");
  await openLoadedScreen(page, admin, `/alerts/list?title=North zone&zone=North&${RANGE}`);
  await captureScreen(page, "alerts-list-empty");
});

const FORMS = [
  { name: "consumers-form", route: "/consumers/new", field: "Name", button: "Save" },
  { name: "settings-brand", route: "/settings/brand", field: "Brand name", button: "Save" },
  {
    name: "settings-keys-new",
    route: "/settings/api-keys/new",
    field: "Key name",
    button: "Create key",
  },
  {
    name: "settings-password",
    route: "/settings/password",
    field: "New password",
    button: "Save password",
  },
  {
    name: "settings-invite",
    route: "/settings/invite",
    field: "Their work email",
    value: "arjun@example.com",
    button: "Send invitation",
  },
];

for (const { name, route, field, value = "Kesari Devi", button } of FORMS) {
  test(`${name}, saving`, async ({ page, admin }) => {
    await openLoadedScreen(page, admin, route);
    await page.getByRole("textbox", { name: field }).fill(value);
    await stallApi(page, /./);
    await getButton(page, button).click();
    await expect(getButton(page, button)).toHaveAttribute("aria-busy", "true");
    await captureScreen(page, `${name}-saving`);
  });
}
