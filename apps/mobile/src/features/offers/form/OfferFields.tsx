import { type UseFormReturn, useFormState, useWatch } from "react-hook-form";
import { DateTimeField, FormTextField, SectionHeader } from "@/components";
import { ConsumerPreview } from "../ConsumerPreview";
import { ImageField } from "./ImageField";
import { CHARACTER_LIMITS, type OfferFormValues } from "./offerFormValues";
import type { ImageUpload } from "./useImageUpload";
import { ZonesField } from "./ZonesField";

type Props = { form: UseFormReturn<OfferFormValues>; imageUpload: ImageUpload };

export function OfferFields({ form, imageUpload }: Props) {
  const { control, setFocus, setValue, trigger } = form;
  const { errors } = useFormState({ control });
  const values = useWatch({ control, compute: (formValues: OfferFormValues) => formValues });

  // The end's error depends on both instants.
  function changeInstant(name: "startsAt" | "endsAt", instant: string) {
    setValue(name, instant, { shouldDirty: true });
    void trigger("endsAt");
  }

  return (
    <>
      <SectionHeader variant="label" title="What consumers will see" />
      <ConsumerPreview {...values} descriptionLines={3} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="For example, Diwali savings week"
        characterLimit={CHARACTER_LIMITS.title}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("discountText")}
      />
      <FormTextField
        control={control}
        name="discountText"
        label="Discount"
        placeholder="For example, 20% off"
        characterLimit={CHARACTER_LIMITS.discountText}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("description")}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Which products, where, and any conditions"
        characterLimit={CHARACTER_LIMITS.description}
        multiline
      />
      <ImageField
        imageId={values.imageId}
        upload={imageUpload}
        onRemove={() => setValue("imageId", null, { shouldDirty: true })}
      />
      <DateTimeField
        label="Starts"
        value={values.startsAt}
        onChange={(instant) => changeInstant("startsAt", instant)}
      />
      <DateTimeField
        label="Ends"
        hint="Both are in India time."
        error={errors.endsAt?.message}
        value={values.endsAt}
        onChange={(instant) => changeInstant("endsAt", instant)}
      />
      <ZonesField
        zones={values.zones}
        onChange={(zones) => setValue("zones", zones, { shouldDirty: true })}
      />
    </>
  );
}
