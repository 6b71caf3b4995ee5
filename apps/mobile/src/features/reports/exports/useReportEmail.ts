import { partialMatchKey, useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { queryClient } from "@/api";
import type { ReportEmailInput } from "@/api/generated";
import {
  emailReportMutation,
  listReportExportsInfiniteQueryKey,
} from "@/api/generated/@tanstack/react-query.gen";
import { showToast } from "@/components";
import { formatCount } from "@/lib/text";
import { describeEmailError, describePartialDelivery, type EmailFailure } from "./emailOutcome";
import { commitText, EMPTY_DRAFT, type RecipientDraft } from "./recipients";

export type EmailRequest = Omit<ReportEmailInput, "recipients">;

type Options = { initialAddresses: string[]; isVisible: boolean; onSent: () => void };

export function useReportEmail({ initialAddresses, isVisible, onSent }: Options) {
  const [draft, setDraft] = useState<RecipientDraft>({ addresses: initialAddresses, text: "" });
  const [failure, setFailure] = useState<EmailFailure | null>(null);

  function showFailure(outcome: EmailFailure) {
    if (isVisible) setFailure(outcome);
    else showToast({ tone: "error", title: outcome.title, message: outcome.message });
  }

  const mutation = useMutation({
    ...emailReportMutation(),
    onSuccess(reportExport, { body: { recipients } }) {
      setDraft({ ...EMPTY_DRAFT, addresses: reportExport.unsentTo });
      if (reportExport.unsentTo.length > 0) {
        return showFailure(describePartialDelivery(reportExport));
      }
      const count = formatCount(recipients.length, "address", "addresses");
      showToast({ message: `Sent to ${recipients.length === 1 ? recipients[0] : count}` });
      onSent();
    },
    onError(error, { body }) {
      const outcome = describeEmailError(error, body.recipients);
      showFailure({ ...outcome, exportId: outcome.exportId ?? body.exportId ?? undefined });
    },
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: listReportExportsInfiniteQueryKey() });
    },
  });

  function sendEmail(request: EmailRequest) {
    const committed = commitText(draft);
    if (committed.error) return setDraft(committed);
    if (committed.addresses.length === 0) {
      return setDraft({ ...committed, error: "Add at least one address." });
    }
    setDraft(committed);
    // The report on screen can change while an email is in flight and its sheet is closed.
    const isRetry = partialMatchKey([mutation.variables?.body], [request]);
    const exportId = request.exportId ?? (isRetry ? failure?.exportId : undefined);
    mutation.mutate({ body: { ...request, exportId, recipients: committed.addresses } });
  }

  return {
    draft,
    setDraft,
    failure,
    /** Also forgets the kept export, so the next email makes a new one. */
    clearFailure: () => setFailure(null),
    sendEmail,
    isSending: mutation.isPending,
  };
}
