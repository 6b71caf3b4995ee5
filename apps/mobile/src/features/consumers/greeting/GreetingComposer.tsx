import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { ConsumerResponse } from "@/api/generated";
import { listLiveOffersOptions } from "@/api/generated/@tanstack/react-query.gen";
import {
  Button,
  ButtonRow,
  Notice,
  SegmentedControl,
  SelectField,
  Text,
  TextField,
} from "@/components";
import { OCCASION_DISPLAYS } from "../consumerText";
import {
  createEmailLink,
  createSmsLink,
  createWhatsAppLink,
  useContactLinkOpener,
} from "../contactLinks";
import { formatGreeting, formatOfferLine, formatWish } from "./greetingText";

const MAX_OFFER_COUNT = 200;

type Props = { consumer: ConsumerResponse; brandName: string };

export function GreetingComposer({ consumer, brandName }: Props) {
  const { phone, email, zone, upcomingOccasions } = consumer;
  const openContactLink = useContactLinkOpener();
  const [occasionKind, setOccasionKind] = useState(upcomingOccasions[0]?.kind);
  const [offerId, setOfferId] = useState<string | null>(null);
  const [editedMessages, setEditedMessages] = useState<Record<string, string>>({});

  // Never cached: a stored copy could hold an offer that has since been withdrawn.
  const offerQuery = useQuery({
    ...listLiveOffersOptions({ query: { zone: zone ?? undefined, limit: MAX_OFFER_COUNT } }),
    gcTime: 0,
    meta: { isCachedOffline: false },
  });
  const offers = offerQuery.data?.items ?? [];

  const occasion = upcomingOccasions.find(({ kind }) => kind === occasionKind);
  const offer = offers.find(({ id }) => id === offerId);
  const offerLine = offer && formatOfferLine(offer);
  const subject = formatWish(brandName, occasion);
  const message = editedMessages[subject] ?? formatGreeting(consumer.name, subject);
  const text = offerLine ? `${message}\n\n${offerLine}` : message;

  if (!phone && !email) {
    return <Notice message={`${consumer.name} has no phone number or email to send it to.`} />;
  }
  return (
    <>
      {occasionKind && upcomingOccasions.length > 1 && (
        <SegmentedControl
          label="Occasion"
          options={upcomingOccasions.map(({ kind }) => ({
            value: kind,
            label: OCCASION_DISPLAYS[kind].label,
          }))}
          value={occasionKind}
          onChange={setOccasionKind}
        />
      )}
      <TextField
        label="Message"
        value={message}
        onChangeText={(value) => setEditedMessages({ ...editedMessages, [subject]: value })}
        multiline
      />
      <SelectField
        label="Include a live offer"
        options={offers.map(({ id, title, discountText }) => ({
          value: id,
          label: title,
          description: discountText,
        }))}
        value={offer?.id ?? null}
        onChange={setOfferId}
        placeholder={offerQuery.data && offers.length === 0 ? "None for their zone" : "No offer"}
        hint={offerLine && `Adds “${offerLine}”`}
        error={offerQuery.isError ? "Couldn’t load your offers." : undefined}
        isDisabled={offers.length === 0}
        isClearable
      />
      <ButtonRow>
        {phone && (
          <>
            <Button
              label="WhatsApp"
              icon="logo-whatsapp"
              variant="outlined"
              onPress={() => openContactLink(createWhatsAppLink(phone, text))}
              isFlexible
            />
            <Button
              label="SMS"
              icon="chatbubble-outline"
              variant="outlined"
              onPress={() => openContactLink(createSmsLink(phone, text))}
              isFlexible
            />
          </>
        )}
        {email && (
          <Button
            label="Email"
            icon="mail-outline"
            variant="outlined"
            onPress={() => openContactLink(createEmailLink(email, { subject, body: text }))}
            isFlexible
          />
        )}
      </ButtonRow>
      <Text variant="secondary" tone="muted" align="center">
        You send it from your own app.
      </Text>
    </>
  );
}
