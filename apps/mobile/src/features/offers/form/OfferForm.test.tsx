import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BYTES_PER_MB } from "@/lib/fileSizes";
import { formatZone, ZONES } from "@/lib/zones";
import {
  apiError,
  fakeApi,
  findButton,
  getPathname,
  pressButton,
  renderScreen,
  SCREEN_PATH,
} from "@/testing";
import { buildOffer, getInstantInDays } from "../testData";
import { EditOfferScreen } from "./EditOfferScreen";
import { NewOfferScreen } from "./NewOfferScreen";

const IMAGE = {
  name: "banner.jpg",
  sizeBytes: 100,
  uri: "file:///banner.jpg",
  formPart: new Blob(),
};

async function renderFilledForm(options?: Parameters<typeof renderScreen>[1]) {
  fakeApi.on("POST /offers", buildOffer({ status: "draft" }));
  await renderScreen(<NewOfferScreen />, options);
  fireEvent.changeText(screen.getByLabelText("Title"), " Pongal week ");
  fireEvent.changeText(screen.getByLabelText("Discount"), "₹50 off");
  await act(async () => fireEvent.changeText(screen.getByLabelText("Description"), "On soap."));
}

async function publishForm() {
  await pressButton("Publish");
  await pressButton("Publish");
}

const getCreatedBodies = () => fakeApi.getBodies("POST /offers");

test("the preview follows the typed text", async () => {
  await renderFilledForm();

  for (const text of ["Pongal week", "₹50 off", "On soap."]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("Save draft creates the offer with trimmed text and opens it", async () => {
  await renderFilledForm();
  await pressButton("West");

  await pressButton("Save draft");

  await waitFor(() => expect(getPathname()).toBe("/offers/o1"));
  expect(getCreatedBodies()).toMatchObject([{ title: "Pongal week", zones: ["West"] }]);
});

test("an empty form names each missing field", async () => {
  await renderScreen(<NewOfferScreen />);

  await pressButton("Publish");

  for (const message of [
    "Give the offer a title.",
    "Say what the discount is.",
    "Describe the offer.",
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
});

test("over-long text is kept, counted and refused", async () => {
  await renderFilledForm();
  fireEvent.changeText(screen.getByLabelText("Title"), "x".repeat(61));

  await pressButton("Save draft");

  expect(screen.getByText("61/60")).toBeOnTheScreen();
  expect(screen.getByText("Keep this to 60 characters or fewer.")).toBeOnTheScreen();
  expect(getCreatedBodies()).toEqual([]);
});

test("an end before the start is reported at once, even with the text still empty", async () => {
  await renderScreen(<NewOfferScreen />, {
    services: { datePicker: { pick: async () => "2020-01-01" } },
  });

  await pressButton("Ends, date");

  expect(screen.getByText("The end must be later than the start.")).toBeOnTheScreen();
});

test("an offer that has ended is not published", async () => {
  const pick = jest.fn().mockResolvedValueOnce("2020-01-01").mockResolvedValueOnce("2020-01-05");
  await renderFilledForm({ services: { datePicker: { pick } } });
  await pressButton("Starts, date");
  await pressButton("Ends, date");

  await pressButton("Publish");

  expect(screen.getAllByText(/The end has already passed/)).not.toEqual([]);
  expect(screen.queryByText("Publish this offer?")).toBeNull();
});

test("choosing every zone selects All zones", async () => {
  await renderScreen(<NewOfferScreen />);

  for (const zone of ZONES) await pressButton(formatZone(zone));

  expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName("All zones");
});

test("a failed save keeps the input", async () => {
  await renderFilledForm();
  fakeApi.on("POST /offers", apiError(500, "internal_error"));

  await pressButton("Save draft");

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Discount")).toHaveDisplayValue("₹50 off");
});

test("retrying a failed publication repeats the first request’s clientId", async () => {
  await renderFilledForm();
  fakeApi.on("POST /offers/o1/publish", apiError(500, "internal_error"));
  await publishForm();
  await screen.findByText(/went wrong on our side/);
  fakeApi.on("POST /offers/o1/publish", buildOffer());

  await publishForm();

  expect(await screen.findByText("Your offer is live")).toBeOnTheScreen();
  const [firstBody, secondBody] = getCreatedBodies();
  expect(firstBody).toMatchObject({ clientId: expect.any(String) });
  expect(secondBody).toEqual(firstBody);
});

test("an uploaded image is saved with the offer", async () => {
  fakeApi.on("POST /offer-images", { id: "i1" });
  await renderFilledForm({ services: { filePicker: { pickImage: async () => IMAGE } } });
  await pressButton("Add an image");
  await findButton("Change image");

  await pressButton("Save draft");

  await waitFor(() => expect(getCreatedBodies()).toMatchObject([{ imageId: "i1" }]));
});

test.each([
  ["image_unreadable", 422, /isn’t an image we can read/],
  ["image_too_many_pixels", 422, /over 50 megapixels/],
  ["image_too_large", 413, /over 8 MB/],
])("an image refused with %s is explained beside the field", async (code, status, message) => {
  fakeApi.on("POST /offer-images", apiError(status, code));
  await renderFilledForm({ services: { filePicker: { pickImage: async () => IMAGE } } });

  await pressButton("Add an image");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("an image over 8 MB is refused before it is sent", async () => {
  const pickImage = async () => ({ ...IMAGE, sizeBytes: 8 * BYTES_PER_MB + 1 });
  await renderFilledForm({ services: { filePicker: { pickImage } } });

  await pressButton("Add an image");

  expect(screen.getByText(/over 8 MB/)).toBeOnTheScreen();
  expect(fakeApi.getRequests("POST /offer-images")).toEqual([]);
});

test.each([
  ["Keep editing", SCREEN_PATH],
  ["Discard", "/"],
])("going back from an edited form and choosing %s ends at %s", async (choice, expectedPath) => {
  await renderFilledForm();

  await pressButton("Back");
  await pressButton(choice);

  expect(getPathname()).toBe(expectedPath);
});

test("saving and publishing are disabled offline", async () => {
  await renderScreen(<NewOfferScreen />, { isOffline: true });

  for (const name of ["Save draft", "Publish", "Add an image"]) {
    expect(screen.getByRole("button", { name })).toBeDisabled();
  }
});

test.each([NewOfferScreen, EditOfferScreen])("an analyst is refused %p", async (FormScreen) => {
  await renderScreen(<FormScreen />, { role: "analyst", params: { id: "o1" } });

  await waitFor(() => expect(getPathname()).toBe("/"));
  expect(screen.queryByLabelText("Title")).toBeNull();
});

test("a duplicate is saved as a new offer with the source's image", async () => {
  const source = buildOffer({ status: "expired", imageId: "i1", endsAt: getInstantInDays(-0.5) });
  fakeApi.on("GET /offers/o1", source);
  fakeApi.on("POST /offers", buildOffer({ id: "o2", status: "draft" }));
  await renderScreen(<NewOfferScreen />, { params: { sourceId: "o1" } });
  await screen.findByLabelText("Title");

  await pressButton("Save draft");

  await waitFor(() => expect(getPathname()).toBe("/offers/o2"));
  expect(getCreatedBodies()).toMatchObject([{ title: source.title, imageId: "i1" }]);
});

test("a scheduled offer's changes are saved without publishing again", async () => {
  fakeApi.on("GET /offers/o1", buildOffer({ status: "scheduled" }));
  fakeApi.on("PUT /offers/o1", buildOffer({ status: "scheduled" }));
  await renderScreen(<EditOfferScreen />, { params: { id: "o1" } });
  fireEvent.changeText(await screen.findByLabelText("Title"), "Edited");

  await pressButton("Save changes");

  await waitFor(() => expect(getPathname()).toBe("/"));
  expect(fakeApi.getRequests("PUT /offers/o1")).toMatchObject([{ body: { title: "Edited" } }]);
});

test("moving a scheduled offer's start into the past asks before it goes live", async () => {
  fakeApi.on("GET /offers/o1", buildOffer({ status: "scheduled" }));
  const services = { datePicker: { pick: async () => "2020-01-01" } };
  await renderScreen(<EditOfferScreen />, { params: { id: "o1" }, services });
  await screen.findByLabelText("Title");
  await pressButton("Starts, date");

  await pressButton("Save changes");

  expect(screen.getByText(/will see it at once/)).toBeOnTheScreen();
  expect(fakeApi.getRequests("PUT /offers/o1")).toEqual([]);
});
