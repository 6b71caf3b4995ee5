import { captureScreen, disconnectApi, expect, failApi, openApp, stallApi, test } from "../support";
import { createConsumer, getBirthdayIn } from "../support/consumers";
import { getButton } from "../support/locators";

test("consumers of the demo brand", async ({ page, demo }) => {
  await openApp(page, demo.admin, "/consumers");
  await expect(page.getByText("Aarav Gupta")).toBeVisible();
  await captureScreen(page, "consumers-list");

  await getButton(page, "Upcoming occasions").click();
  await captureScreen(page, "consumers-occasions");
  await getButton(page, "Greet सुनीता देवी").click();
  await page.getByRole("button", { name: /^Include a live offer/ }).click();
  await page.getByRole("button", { name: "Festive hair care week" }).click();
  await captureScreen(page, "consumers-greeting");
  await getButton(page, "Close").last().click();

  await getButton(page, "All").click();
  await page.getByRole("searchbox").fill("100%");
  await expect(page.getByText("No results")).toBeVisible();
  await captureScreen(page, "consumers-no-results");
  await page.getByRole("searchbox").fill("Rohit Sharma");
  await page.getByRole("button", { name: "Rohit Sharma" }).click();
  await captureScreen(page, "consumers-detail");
  await page.getByRole("button", { name: "to promotions" }).click();
  await captureScreen(page, "consumers-consent-history");
  await getButton(page, "Close").last().click();
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, "consumers-detail-reports");
  await getButton(page, "Delete").click();
  await captureScreen(page, "consumers-delete");
  await getButton(page, "Cancel").click();
  await getButton(page, "Edit").click();
  await captureScreen(page, "consumers-edit");
  await page.getByRole("button", { name: /^State/ }).click();
  await captureScreen(page, "consumers-state-picker");
});

test("searching consumers offline", async ({ page, demo }) => {
  await openApp(page, demo.admin, "/consumers");
  await expect(page.getByText("Aarav Gupta")).toBeVisible();
  await disconnectApi(page);
  await page.getByRole("searchbox").fill("kanpur");
  await expect(page.getByText("saved on this phone")).toBeVisible();
  await captureScreen(page, "consumers-offline-search");
});

test("consumers without data", async ({ page, admin }) => {
  await openApp(page, admin, "/consumers");
  await expect(page.getByText("No consumers yet")).toBeVisible();
  await captureScreen(page, "consumers-empty");

  await stallApi(page, /^\/consumers/);
  await getButton(page, "Upcoming occasions").click();
  await captureScreen(page, "consumers-loading");
  await failApi(page, /^\/consumers/);
  await page.getByRole("searchbox").fill("Asha");
  await expect(page.getByText("Couldn’t load your consumers")).toBeVisible();
  await captureScreen(page, "consumers-error");
});

test("the consumer form", async ({ page, admin }) => {
  await createConsumer(admin);
  await openApp(page, admin, "/consumers/new");
  await page.getByRole("textbox", { name: "Email" }).fill("asha@example");
  await page.getByRole("textbox", { name: "Phone" }).fill("98765");
  await getButton(page, "Save").click();
  await captureScreen(page, "consumers-form-errors");

  await page.getByRole("textbox", { name: "Name" }).fill("A. Verma");
  await page.getByRole("textbox", { name: "Email" }).fill("");
  await page.getByRole("textbox", { name: "Phone" }).fill("98765 43210");
  await getButton(page, "Save").click();
  await expect(getButton(page, "Open their record")).toBeVisible();
  await captureScreen(page, "consumers-form-duplicate");
});

test("a consumer with long details, as an analyst and offline", async ({
  page,
  admin,
  analyst,
}) => {
  const { id, name } = await createConsumer(admin, {
    name: "Venkatanarasimha Rajuvaripeta Subramaniam சுப்பிரமணியன்",
    email: "venkatanarasimha.rajuvaripeta.subramaniam@example.com",
    city: "Thiruvananthapuram",
    state: "Dadra and Nagar Haveli and Daman and Diu",
    birthday: getBirthdayIn(1),
    consent: false,
  });
  await openApp(page, analyst, `/consumers/${id}`);
  await expect(page.getByText(name)).toBeVisible();
  await captureScreen(page, "consumers-detail-analyst");

  await openApp(page, admin, "/consumers");
  await expect(page.getByText(name)).toBeVisible();
  await disconnectApi(page);
  await page.reload();
  await expect(page.getByText("This is a copy").last()).toBeVisible();
  await captureScreen(page, "consumers-offline");
});
