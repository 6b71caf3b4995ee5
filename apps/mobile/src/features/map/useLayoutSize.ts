import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "./geometry/camera";

/** Returns a view's size, which is null until it has been laid out, and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout] as const;
}
