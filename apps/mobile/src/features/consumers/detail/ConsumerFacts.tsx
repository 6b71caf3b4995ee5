import type { ConsumerResponse } from "@/api/generated";
import { Card, IconTile, KeyValueRow, ListRow, Notice, RowGroup, Text } from "@/components";
import { formatDate } from "@/lib/dates";
import { joinFacts } from "@/lib/text";
import { formatZone } from "@/lib/zones";
import { formatConsentChange, formatPhone } from "../consumerText";

const SOURCE_LABELS = { consumerApp: "Consumer app", manual: "By an admin" };

export function ConsumerFacts({ consumer }: { consumer: ConsumerResponse }) {
  const { phone, zone, birthday, anniversary, consent } = consumer;
  const facts = {
    Email: consumer.email,
    Phone: phone && formatPhone(phone),
    City: consumer.city,
    State: consumer.state,
    Zone: zone && formatZone(zone),
    Birthday: birthday && formatDate(birthday),
    Anniversary: anniversary && formatDate(anniversary),
    Added: joinFacts(formatDate(consumer.createdAt), SOURCE_LABELS[consumer.source]),
  };

  return (
    <>
      <Card padding="horizontal">
        <ListRow
          leading={
            <IconTile
              icon={consent ? "checkmark-circle-outline" : "close-circle-outline"}
              tone={consent ? "accent" : "warning"}
            />
          }
          title={consent ? "Consents to promotions" : "No consent to promotions"}
          subtitle={formatConsentChange(consumer)}
          subtitleLines={3}
        />
      </Card>
      {consumer.isMinor && <Notice message="Under 18, so greetings and offers aren’t available." />}
      <Card padding="horizontal">
        <RowGroup>
          {Object.entries(facts).map(([label, value]) => (
            <KeyValueRow
              key={label}
              label={label}
              value={value ?? <Text tone="muted">Not given</Text>}
            />
          ))}
        </RowGroup>
      </Card>
    </>
  );
}
