import { act, fireEvent, screen } from "@testing-library/react-native";
import { Text } from "@/components";
import {
  apiError,
  type FakeRequest,
  fakeApi,
  findButton,
  renderScreen,
  stallRequest,
} from "@/testing";
import { listMembersInfiniteOptions } from "../generated/@tanstack/react-query.gen";
import { invalidateTags } from "../queryClient";
import { useCursorList } from "../useCursorList";
import { PagedList } from "./PagedList";
import { QueryBanner } from "./QueryBanner";

function MemberList() {
  const list = useCursorList(listMembersInfiniteOptions());
  return (
    <>
      <QueryBanner query={list} />
      <PagedList
        list={list}
        skeleton={<Text>Skeleton</Text>}
        empty={<Text>No members</Text>}
        renderItem={({ item }) => <Text>{item.email}</Text>}
      />
    </>
  );
}

const buildPage = (email: string, nextCursor: string | null = null) => ({
  items: [{ id: email, email }],
  nextCursor,
});

test("shows the skeleton while the first page loads", async () => {
  fakeApi.on("GET /members", stallRequest);

  await renderScreen(<MemberList />);

  expect(screen.getByText("Skeleton")).toBeOnTheScreen();
});

test("shows the empty state when the list has no items", async () => {
  fakeApi.on("GET /members", { items: [], nextCursor: null });

  await renderScreen(<MemberList />);

  expect(await screen.findByText("No members")).toBeOnTheScreen();
});

test("requests the next page with the previous page's cursor", async () => {
  fakeApi.on("GET /members", ({ query }: FakeRequest) =>
    query.cursor === "c1" ? buildPage("second") : buildPage("first", "c1"),
  );

  await renderScreen(<MemberList />);

  expect(await screen.findByText("second")).toBeOnTheScreen();
  expect(screen.getByText("first")).toBeOnTheScreen();
});

test("keeps the loaded rows when the next page fails", async () => {
  fakeApi.on("GET /members", ({ query }: FakeRequest) =>
    query.cursor ? apiError(500, "internal_error") : buildPage("first", "c1"),
  );

  await renderScreen(<MemberList />);

  expect(await screen.findByText("Couldn’t load more.")).toBeOnTheScreen();
  expect(screen.getByText("first")).toBeOnTheScreen();
});

test("loads the rows when Retry follows a failure", async () => {
  fakeApi.on("GET /members", apiError(500, "internal_error"));
  await renderScreen(<MemberList />);
  const retryButton = await findButton("Retry");
  fakeApi.on("GET /members", buildPage("first"));

  fireEvent.press(retryButton);

  expect(await screen.findByText("first")).toBeOnTheScreen();
});

test("keeps the rows and says so when a refresh fails", async () => {
  fakeApi.on("GET /members", buildPage("first"));
  await renderScreen(<MemberList />);
  await screen.findByText("first");
  fakeApi.on("GET /members", apiError(500, "internal_error"));

  await act(() => invalidateTags("members"));

  expect(await screen.findByText("Couldn’t refresh")).toBeOnTheScreen();
  expect(screen.getByText("first")).toBeOnTheScreen();
});

test("keeps the rows under the offline banner when the API becomes unreachable", async () => {
  fakeApi.on("GET /members", buildPage("first"));
  await renderScreen(<MemberList />);
  await screen.findByText("first");
  fakeApi.disconnect();

  await act(() => invalidateTags("members"));

  expect(await screen.findByText(/You’re offline. This is a copy from/)).toBeOnTheScreen();
  expect(screen.getByText("first")).toBeOnTheScreen();
});

test("says that there is no copy when offline with nothing cached", async () => {
  fakeApi.disconnect();

  await renderScreen(<MemberList />);

  expect(await screen.findByText("No offline copy")).toBeOnTheScreen();
});
