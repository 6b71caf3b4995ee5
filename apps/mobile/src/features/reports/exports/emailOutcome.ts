import { getApiError, getErrorMessage } from "@/api";
import type { ReportExportResponse } from "@/api/generated";

/** Why an email missed some or all of its recipients. */
export type EmailFailure = {
  title: string;
  message: string;
  refusedAddresses: string[];
  /** The stored export that a retry sends. */
  exportId?: string;
};

const NOT_SENT_TITLE = "Not sent, try again";

const ERROR_MESSAGES = {
  email_failed: "The mail server didn’t take it. Your export is saved in Export history.",
  attachment_too_large:
    "These records are too large to email: the limit is 10 MB, 1,00,000 sales or 25,000 counterfeit reports. Choose a shorter period, or download them.",
  report_email_limit: "Your brand can send 60 report emails an hour. Try again later.",
};

function describeRefusal(addresses: string[]): string {
  return `The mail server refused ${addresses.join(", ")}. Check the spelling.`;
}

export function describePartialDelivery({ id, unsentTo }: ReportExportResponse): EmailFailure {
  return {
    title: "Sent, but not to everyone",
    message: describeRefusal(unsentTo),
    refusedAddresses: unsentTo,
    exportId: id,
  };
}

export function describeEmailError(error: unknown, recipients: string[]): EmailFailure {
  const apiError = getApiError(error);
  const failure = { title: NOT_SENT_TITLE, exportId: apiError?.exportId ?? undefined };
  if (apiError?.code === "recipients_refused") {
    return { ...failure, message: describeRefusal(recipients), refusedAddresses: recipients };
  }
  const malformed = recipients.filter((_, index) => apiError?.fieldErrors?.[`recipients.${index}`]);
  const message =
    malformed.length > 0
      ? `Email can’t be sent to ${malformed.join(", ")}. Check the spelling.`
      : getErrorMessage(error, ERROR_MESSAGES);
  return { ...failure, message, refusedAddresses: malformed };
}
