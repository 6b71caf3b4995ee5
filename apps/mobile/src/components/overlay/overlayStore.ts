import type { ReactNode } from "react";
import { create } from "zustand";

export type OverlayEntry = {
  id: string;
  /** Changes each time the overlay opens, so that its content starts with fresh state. */
  instanceKey: number;
  node: ReactNode;
  onClose: () => void;
  /** False while the exit animation runs. */
  isOpen: boolean;
};

export const useOverlayStore = create<{ entries: OverlayEntry[] }>(() => ({ entries: [] }));

let lastInstanceKey = 0;

function findEntry(id: string): OverlayEntry | undefined {
  return useOverlayStore.getState().entries.find((entry) => entry.id === id);
}

function updateEntry(id: string, changes: Partial<OverlayEntry>): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
  }));
}

/** Opens the overlay `id` above the others, or replaces its content if it is already open. */
export function showOverlay(id: string, node: ReactNode, onClose: () => void): void {
  if (findEntry(id)?.isOpen) {
    updateEntry(id, { node, onClose });
    return;
  }
  lastInstanceKey += 1;
  const opened = { id, instanceKey: lastInstanceKey, node, onClose, isOpen: true };
  useOverlayStore.setState(({ entries }) => ({
    entries: [...entries.filter((entry) => entry.id !== id), opened],
  }));
}

export function closeOverlay(id: string): void {
  if (findEntry(id)?.isOpen) updateEntry(id, { isOpen: false });
}

/** Asks every open overlay to close, before navigation that starts outside the screen. */
export function dismissOverlays(): void {
  for (const { isOpen, onClose } of useOverlayStore.getState().entries) {
    if (isOpen) onClose();
  }
}

export function removeOverlay(id: string): void {
  if (!findEntry(id)) return;
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.id !== id),
  }));
}
