import { useState } from "react";
import { QueryView, useCursorList } from "@/api";
import type { ConsumerResponse } from "@/api/generated";
import { listConsentChangesInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Card, IconTile, ListRow, RowGroup, Sheet, SkeletonList, TextButton } from "@/components";
import { formatDateTime, formatShortDate } from "@/lib/dates";
import { joinFacts } from "@/lib/text";

const SOURCE_LABELS = { consumerApp: "Consumer app", manual: "Recorded by an admin" };

const getChangeLabel = (consent: boolean) => (consent ? "Given" : "Withdrawn");

function formatLatestChange({ consent, consentChangedAt, consentSource }: ConsumerResponse) {
  if (!consentChangedAt || !consentSource) return "Never given";
  const change = `${getChangeLabel(consent)} on ${formatShortDate(consentChangedAt)}`;
  return joinFacts(change, SOURCE_LABELS[consentSource]);
}

/** The current consent, which opens the history of its changes. */
export function ConsentCard({ consumer }: { consumer: ConsumerResponse }) {
  const [isHistoryVisible, setIsHistoryVisible] = useState(false);
  return (
    <Card padding="horizontal">
      <ListRow
        leading={<ConsentIcon consent={consumer.consent} />}
        title={consumer.consent ? "Consents to promotions" : "No consent to promotions"}
        subtitle={formatLatestChange(consumer)}
        subtitleLines={3}
        onPress={consumer.consentChangedAt ? () => setIsHistoryVisible(true) : undefined}
      />
      <Sheet
        isVisible={isHistoryVisible}
        onClose={() => setIsHistoryVisible(false)}
        title="Consent history"
      >
        <ConsentHistory consumerId={consumer.id} />
      </Sheet>
    </Card>
  );
}

function ConsentHistory({ consumerId }: { consumerId: string }) {
  const list = useCursorList(
    listConsentChangesInfiniteOptions({ path: { consumer_id: consumerId } }),
  );
  return (
    <QueryView
      query={list}
      skeleton={<SkeletonList rowCount={1} leadingSize={36} />}
      errorTitle="Couldn’t load the history"
    >
      {() => (
        <RowGroup>
          {list.items?.map(({ id, consent, source, changedAt }) => (
            <ListRow
              key={id}
              leading={<ConsentIcon consent={consent} />}
              title={getChangeLabel(consent)}
              subtitle={joinFacts(formatDateTime(changedAt), SOURCE_LABELS[source])}
            />
          ))}
          {list.hasNextPage && (
            <TextButton label="Load more" onPress={() => list.fetchNextPage()} />
          )}
        </RowGroup>
      )}
    </QueryView>
  );
}

function ConsentIcon({ consent }: { consent: boolean }) {
  return (
    <IconTile
      icon={consent ? "checkmark-circle-outline" : "close-circle-outline"}
      tone={consent ? "accent" : "warning"}
    />
  );
}
