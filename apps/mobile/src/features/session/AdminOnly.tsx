import { Redirect } from "expo-router";
import type { PropsWithChildren } from "react";
import { useIsAdmin } from "./MemberSessionProvider";

/** Guards a form that an analyst could reach by a link, or be on when their role changes. */
export function AdminOnly({ children }: PropsWithChildren) {
  return useIsAdmin() ? children : <Redirect href="/" />;
}
