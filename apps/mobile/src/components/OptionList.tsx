import { useState } from "react";
import { ScrollView } from "react-native";
import { playHaptic } from "./haptics";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { NoResultsState } from "./NoResultsState";
import { RowGroup } from "./RowGroup";
import { SearchField } from "./SearchField";

export type Option<Value extends string> = { value: Value; label: string; description?: string };

type Props<Value extends string> = {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  isSearchable?: boolean;
};

export function OptionList<Value extends string>({
  options,
  value,
  onSelect,
  isSearchable,
}: Props<Value>) {
  const [query, setQuery] = useState("");
  const matches = options.filter(({ label }) => label.toLowerCase().includes(query.toLowerCase()));

  return (
    <>
      {isSearchable && (
        <SearchField placeholder="Search" value={query} onSearch={setQuery} debounceMs={0} />
      )}
      <ScrollView keyboardShouldPersistTaps="handled">
        <RowGroup>
          {matches.map((option) => (
            <ListRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              isEmphasized={option.value === value}
              trailing={option.value === value && <Icon name="checkmark" tone="accent" />}
              hasChevron={false}
              onPress={() => {
                playHaptic("selection");
                onSelect(option.value);
              }}
            />
          ))}
        </RowGroup>
        {query !== "" && matches.length === 0 && (
          <NoResultsState query={query} onClear={() => setQuery("")} />
        )}
      </ScrollView>
    </>
  );
}
