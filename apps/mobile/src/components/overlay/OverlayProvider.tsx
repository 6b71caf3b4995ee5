import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ToastHost } from "../toast/ToastHost";
import { OverlayLayer } from "./OverlayLayer";
import { useOverlayStore } from "./overlayStore";

/**
 * Draws sheets, dialogs, the drawer and toasts above `children`. They are plain views because iOS
 * presents one `Modal` at a time: a dialog, picker or share sheet opened while another `Modal` is
 * shown or closing never appears. Overlay content sees the contexts above this provider only.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const entries = useOverlayStore((state) => state.entries);
  const topmostEntry = entries.filter((entry) => entry.isOpen).at(-1);

  return (
    <View style={styles.root}>
      <View aria-hidden={topmostEntry !== undefined} collapsable={false} style={styles.root}>
        {children}
      </View>
      {entries.map((entry) => (
        <OverlayLayer key={entry.instanceKey} entry={entry} isTopmost={entry === topmostEntry} />
      ))}
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: "hidden" } });
