import { router } from "expo-router";
import { QueryBanner, useIsOffline } from "@/api";
import type { ConsumerResponse } from "@/api/generated";
import {
  Button,
  Card,
  FormDateField,
  FormSwitchRow,
  FormTextField,
  Notice,
  Screen,
  ScreenHeader,
  useDiscardPrompt,
} from "@/components";
import { getIndiaToday } from "@/lib/indiaTime";
import { EARLIEST_DATE } from "./consumerSchema";
import { StateField } from "./StateField";
import { useConsumerForm } from "./useConsumerForm";

type Props = { title: string; consumer?: ConsumerResponse };

export function ConsumerForm({ title, consumer }: Props) {
  const isOffline = useIsOffline();
  const { form, submitForm, isSaving, duplicateId } = useConsumerForm(consumer, ({ id }) =>
    leaveScreen(() => (consumer ? router.back() : router.replace(`/consumers/${id}`))),
  );
  const { discardPrompt, leaveScreen } = useDiscardPrompt(form.formState.isDirty);
  const { control } = form;
  const dateProps = { minimumDate: EARLIEST_DATE, maximumDate: getIndiaToday(), isClearable: true };

  // Autofill is off throughout: it would offer the admin's own details.
  return (
    <Screen
      layout="form"
      header={<ScreenHeader title={title} onBack={router.back} />}
      banner={<QueryBanner />}
      footer={
        <Button
          label="Save"
          onPress={submitForm}
          isBusy={isSaving}
          isDisabled={isOffline}
          isFlexible
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        icon="mail-outline"
        placeholder="Optional"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("phone")}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        icon="call-outline"
        placeholder="Optional"
        keyboardType="phone-pad"
        autoComplete="off"
      />
      {duplicateId && (
        <Notice
          tone="warning"
          message="This person may already be in your list."
          action={{
            label: "Open their record",
            onPress: () => router.navigate(`/consumers/${duplicateId}`),
          }}
        />
      )}
      <FormTextField
        control={control}
        name="city"
        label="City"
        placeholder="Optional"
        autoCapitalize="words"
        autoComplete="off"
      />
      <StateField control={control} />
      <FormDateField control={control} name="birthday" label="Birthday" {...dateProps} />
      <FormDateField control={control} name="anniversary" label="Anniversary" {...dateProps} />
      <Card padding="horizontal">
        <FormSwitchRow
          control={control}
          name="consent"
          title="Consent to promotions"
          subtitle="Turn this on only if they agreed to receive greetings and offers."
        />
      </Card>
      {discardPrompt}
    </Screen>
  );
}
