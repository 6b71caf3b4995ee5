import { useState } from "react";
import { countCharacters } from "@/lib/text";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";

export type TextFieldProps = FieldProps &
  Omit<InputProps, "hasError"> & {
    /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
    characterLimit?: number;
    isPassword?: boolean;
  };

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  isPassword,
  ...props
}: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = countCharacters(props.value ?? "");

  const counter = characterLimit !== undefined && (
    <Text
      aria-label={`${characterCount} of ${characterLimit} characters`}
      variant="secondary"
      tone={characterCount > characterLimit ? "danger" : "muted"}
    >
      {characterCount}/{characterLimit}
    </Text>
  );
  const passwordProps: InputProps = {
    icon: "lock-closed-outline",
    secureTextEntry: !isRevealed,
    autoCapitalize: "none",
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={isRevealed ? "eye-off-outline" : "eye-outline"}
        label={isRevealed ? "Hide password" : "Show password"}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <FieldFrame label={label} error={error} hint={hint} accessory={counter}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        {...(isPassword && passwordProps)}
        {...props}
      />
    </FieldFrame>
  );
}
