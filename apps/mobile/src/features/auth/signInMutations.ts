import { useMutation, useMutationState } from "@tanstack/react-query";
import { type LoginInput, logIn, redeemSignInLink } from "@/api/generated";
import { signOut, startSession, usePasswordOfferStore } from "@/features/session";
import { useServices } from "@/services";

const LINK_SIGN_IN_KEY = ["linkSignIn"];

export function usePasswordSignIn() {
  const services = useServices();
  return useMutation({
    async mutationFn(body: LoginInput) {
      const { data } = await logIn({ body });
      usePasswordOfferStore.setState({ isPending: false });
      await startSession(services, data.token);
    },
  });
}

export function useLinkSignIn() {
  const services = useServices();
  return useMutation({
    mutationKey: LINK_SIGN_IN_KEY,
    async mutationFn(linkToken: string) {
      // The current session, if any, ends only once the link has proved valid.
      const { data } = await redeemSignInLink({ body: { token: linkToken } });
      signOut(services);
      usePasswordOfferStore.setState({ isPending: true });
      await startSession(services, data.token);
    },
  });
}

/** The latest attempt with `linkToken`. It outlives a screen, which the loading stage unmounts. */
export function useLinkSignInAttempt(linkToken: string) {
  const attempts = useMutationState({ filters: { mutationKey: LINK_SIGN_IN_KEY } });
  return attempts.findLast(({ variables }) => variables === linkToken);
}
