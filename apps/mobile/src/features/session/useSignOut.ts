import { useMutation } from "@tanstack/react-query";
import { signOut } from "./sessionLifecycle";

export function useSignOut() {
  return useMutation({ mutationFn: signOut });
}
