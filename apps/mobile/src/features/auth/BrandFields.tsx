import { type Control, useController } from "react-hook-form";
import type { BrandInput } from "@/api/generated";
import { Chip, ChipRow, FormTextField } from "@/components";

const SUGGESTED_CATEGORIES = [
  "Personal care",
  "Food and drink",
  "Medicines",
  "Apparel",
  "Electronics",
  "Auto parts",
];

export function BrandFields({ control }: { control: Control<BrandInput> }) {
  const { field: category } = useController({ control, name: "category" });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Brand name"
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormTextField
        control={control}
        name="category"
        label="Main category"
        placeholder="Choose below, or type your own"
      />
      <ChipRow isWrapping>
        {SUGGESTED_CATEGORIES.map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={category.value === label}
            onPress={() => category.onChange(label)}
          />
        ))}
      </ChipRow>
    </>
  );
}
