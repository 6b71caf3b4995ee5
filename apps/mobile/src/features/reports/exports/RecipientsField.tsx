import { useQuery } from "@tanstack/react-query";
import { listRecentRecipientsOptions } from "@/api/generated/@tanstack/react-query.gen";
import { Chip, ChipRow, FieldFrame, TextField } from "@/components";
import { changeText, commitText, MAX_RECIPIENT_COUNT, type RecipientDraft } from "./recipients";

type Props = {
  draft: RecipientDraft;
  onChange: (draft: RecipientDraft) => void;
  refusedAddresses: string[];
  isDisabled: boolean;
};

export function RecipientsField({ draft, onChange, refusedAddresses, isDisabled }: Props) {
  const { addresses, text } = draft;
  const recentAddresses = useQuery(listRecentRecipientsOptions()).data?.items ?? [];
  const suggestions = recentAddresses.filter(
    (address) => !addresses.includes(address) && address.includes(text.trim().toLowerCase()),
  );

  function removeAddress(removed: string) {
    onChange({ addresses: addresses.filter((address) => address !== removed), text });
  }

  return (
    <>
      <TextField
        label="Send to"
        placeholder="name@company.com"
        hint={`${addresses.length} of ${MAX_RECIPIENT_COUNT} addresses. Type a comma to add one.`}
        icon="mail-outline"
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        editable={!isDisabled}
        value={text}
        error={draft.error}
        onChangeText={(value) => onChange(changeText(draft, value))}
        onSubmitEditing={() => onChange(commitText(draft))}
      />
      {addresses.length > 0 && (
        <ChipRow isWrapping>
          {addresses.map((address) => {
            const isRefused = refusedAddresses.includes(address);
            return (
              <Chip
                key={address}
                label={address}
                isSelected={!isRefused}
                tone={isRefused ? "danger" : undefined}
                isDisabled={isDisabled}
                onRemove={() => removeAddress(address)}
              />
            );
          })}
        </ChipRow>
      )}
      {suggestions.length > 0 && (
        <FieldFrame label="Recent">
          <ChipRow isInset>
            {suggestions.map((address) => (
              <Chip
                key={address}
                label={address}
                icon="add"
                isDisabled={isDisabled}
                onPress={() => onChange(commitText({ addresses, text: address }))}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
    </>
  );
}
