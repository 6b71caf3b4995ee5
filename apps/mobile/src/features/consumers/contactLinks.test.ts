import { Platform } from "react-native";
import { createEmailLink, createSmsLink } from "./contactLinks";

test("an address or a subject cannot add a header to the email", () => {
  const { url } = createEmailLink("a?bcc=x@example.com", { subject: "A&cc=B", body: "50% off" });

  expect(url).toBe("mailto:a%3Fbcc%3Dx@example.com?subject=A%26cc%3DB&body=50%25%20off");
});

test("an SMS link uses the platform's separator", () => {
  expect(createSmsLink("+919876543210", "Hi").url).toBe(
    Platform.select({ ios: "sms:+919876543210&body=Hi", android: "sms:+919876543210?body=Hi" }),
  );
});
