import { Platform } from "react-native";
import { showToast } from "@/components";
import { useServices } from "@/services";

export type ContactLink = { url: string; appName: string };

export function createCallLink(phone: string): ContactLink {
  return { url: `tel:${phone}`, appName: "phone app" };
}

export function createEmailLink(
  email: string,
  content?: { subject: string; body: string },
): ContactLink {
  const address = email.split("@").map(encodeURIComponent).join("@");
  const query = content
    ? `?subject=${encodeURIComponent(content.subject)}&body=${encodeURIComponent(content.body)}`
    : "";
  return { url: `mailto:${address}${query}`, appName: "mail app" };
}

export function createSmsLink(phone: string, body: string): ContactLink {
  // Messages on iOS expects "&" where RFC 5724 has "?".
  const separator = Platform.OS === "ios" ? "&" : "?";
  const url = `sms:${phone}${separator}body=${encodeURIComponent(body)}`;
  return { url, appName: "messaging app" };
}

export function createWhatsAppLink(phone: string, body: string): ContactLink {
  const url = `whatsapp://send?phone=${phone.replace("+", "")}&text=${encodeURIComponent(body)}`;
  return { url, appName: "WhatsApp" };
}

export function useContactLinkOpener() {
  const { system } = useServices();

  return async function openContactLink({ url, appName }: ContactLink): Promise<void> {
    try {
      await system.openUrl(url);
    } catch {
      showToast({ tone: "error", message: `There’s no ${appName} on this phone.` });
    }
  };
}
