import { act, screen } from "@testing-library/react-native";
import { useState } from "react";
import { useSessionTokenStore } from "@/api/sessionToken";
import { Sheet } from "@/components";
import { getPathname, renderScreen, SCREEN_PATH, SESSION_TOKEN } from "@/testing";
import { handleIncomingLink, useDeferredLink } from "./incomingLinks";

function MemberScreen() {
  useDeferredLink();
  return null;
}

function OpenSheet() {
  const [isVisible, setIsVisible] = useState(true);
  return <Sheet isVisible={isVisible} title="Filters" onClose={() => setIsVisible(false)} />;
}

test("a report's link opens after the sign-in link that followed it", async () => {
  handleIncomingLink({ path: "parakh://alerts/a1" });
  handleIncomingLink({ path: "parakh://auth/magic?token=link-token" });

  await renderScreen(<MemberScreen />);

  expect(getPathname()).toBe("/alerts/a1");
});

test("a link that arrives while signed in is not opened a second time", async () => {
  useSessionTokenStore.setState({ token: SESSION_TOKEN });
  handleIncomingLink({ path: "parakh://alerts/a1" });

  await renderScreen(<MemberScreen />);

  expect(getPathname()).toBe(SCREEN_PATH);
});

test("a link closes an open sheet", async () => {
  await renderScreen(<OpenSheet />);
  expect(screen.getByText("Filters")).toBeOnTheScreen();

  act(() => void handleIncomingLink({ path: "parakh://alerts" }));

  expect(screen.queryByText("Filters")).toBeNull();
});
