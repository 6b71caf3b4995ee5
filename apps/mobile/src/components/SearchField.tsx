import { useEffect, useEffectEvent, useState } from "react";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

const MAX_QUERY_LENGTH = 100;

type Props = {
  placeholder: string;
  /** The applied query. Changing it replaces the typed text. */
  value: string;
  /** Called with the trimmed text once typing pauses for `debounceMs`. */
  onSearch: (query: string) => void;
  debounceMs?: number;
};

export function SearchField({ placeholder, value, onSearch, debounceMs = 300 }: Props) {
  const [text, setText] = useState(value);
  const [lastQuery, setLastQuery] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  const query = text.trim();

  if (value !== previousValue) {
    setPreviousValue(value);
    // The echo of this field's own search must not overwrite what was typed since.
    if (value !== lastQuery) {
      setText(value);
      setLastQuery(value);
    }
  }

  function applyQuery(nextQuery: string) {
    setLastQuery(nextQuery);
    onSearch(nextQuery);
  }
  const applyDebouncedQuery = useEffectEvent(applyQuery);

  useEffect(() => {
    if (query === lastQuery) return;
    const timer = setTimeout(() => applyDebouncedQuery(query), debounceMs);
    return () => clearTimeout(timer);
  }, [query, lastQuery, debounceMs]);

  function clearText() {
    setText("");
    applyQuery("");
  }

  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon="search-outline"
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => applyQuery(query)}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        text !== "" && <IconButton icon="close-circle" label="Clear text" onPress={clearText} />
      }
    />
  );
}
