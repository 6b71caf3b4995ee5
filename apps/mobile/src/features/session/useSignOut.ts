import { useMutation } from "@tanstack/react-query";
import { useServices } from "@/services";
import { signOut } from "./sessionLifecycle";

export function useSignOut() {
  const services = useServices();
  return useMutation({ mutationFn: async () => signOut(services) });
}
