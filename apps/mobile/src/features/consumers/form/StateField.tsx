import { useQuery } from "@tanstack/react-query";
import { type Control, useWatch } from "react-hook-form";
import { listStatesOptions } from "@/api/generated/@tanstack/react-query.gen";
import { FormSelectField, Notice } from "@/components";
import { formatZoneTitle } from "@/lib/zones";
import type { ConsumerValues } from "./consumerSchema";

export function StateField({ control }: { control: Control<ConsumerValues> }) {
  const query = useQuery(listStatesOptions());
  const stateName = useWatch({ control, name: "state" });
  const options = (query.data?.items ?? []).map(({ name, zone }) => ({
    value: name,
    label: name,
    description: formatZoneTitle(zone),
  }));
  const zoneLabel = options.find(({ value }) => value === stateName)?.description;

  return (
    <>
      <FormSelectField
        control={control}
        name="state"
        label="State"
        placeholder="Choose a state"
        hint={zoneLabel ?? "The state sets their zone."}
        options={options}
        isDisabled={!query.data}
        isSearchable
        isClearable
      />
      {query.isError && !query.data && (
        <Notice
          tone="warning"
          message="Couldn’t load the list of states."
          action={{ label: "Retry", onPress: () => query.refetch() }}
        />
      )}
    </>
  );
}
