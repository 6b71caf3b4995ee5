import { useState } from "react";
import { getErrorMessage } from "@/api";
import { Button, Sheet, TextField } from "@/components";
import { AUTH_ERROR_MESSAGES } from "./AuthErrorNotice";
import { extractLinkToken } from "./linkToken";
import { useLinkSignIn } from "./signInMutations";

const NOT_A_LINK_MESSAGE = "That isn’t a sign-in link. Copy the whole link from the email.";

type Props = { isVisible: boolean; onClose: () => void };

export function PasteLinkSheet({ isVisible, onClose }: Props) {
  const [text, setText] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const linkSignIn = useLinkSignIn();

  function submitLink() {
    if (linkSignIn.isPending) return;
    const token = extractLinkToken(text);
    if (!token) return setErrorMessage(NOT_A_LINK_MESSAGE);
    linkSignIn.mutate(token, {
      onError: (error) => setErrorMessage(getErrorMessage(error, AUTH_ERROR_MESSAGES)),
    });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Paste your link"
      footer={
        <Button label="Continue" isFlexible isBusy={linkSignIn.isPending} onPress={submitLink} />
      }
    >
      <TextField
        label="Sign-in link"
        icon="link-outline"
        placeholder="https://…"
        hint="Press and hold the link in the email to copy it."
        error={errorMessage}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(undefined);
        }}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitLink}
      />
    </Sheet>
  );
}
