import { router } from "expo-router";
import type { ComponentProps } from "react";
import { QueryBanner, type QueryState } from "@/api";
import { Screen, ScreenHeader } from "@/components";

type Props = Omit<ComponentProps<typeof Screen>, "header" | "banner"> & {
  title: string;
  /** The query whose age the offline banner states. */
  query?: QueryState<unknown>;
};

export function SettingsPage({ title, query, ...screenProps }: Props) {
  return (
    <Screen
      layout="scroll"
      header={<ScreenHeader title={title} onBack={router.back} />}
      banner={<QueryBanner query={query} />}
      {...screenProps}
    />
  );
}
