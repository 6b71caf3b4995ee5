import type { ConsumerResponse } from "@/api/generated";
import { Card, KeyValueRow, Notice, RowGroup, Text } from "@/components";
import { formatDate } from "@/lib/dates";
import { joinFacts } from "@/lib/text";
import { formatZone } from "@/lib/zones";
import { formatPhone } from "../consumerText";
import { ConsentCard } from "./ConsentCard";

const SOURCE_LABELS = { consumerApp: "Consumer app", manual: "By an admin" };

export function ConsumerFacts({ consumer }: { consumer: ConsumerResponse }) {
  const { phone, zone, birthday, anniversary } = consumer;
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
      <ConsentCard consumer={consumer} />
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
