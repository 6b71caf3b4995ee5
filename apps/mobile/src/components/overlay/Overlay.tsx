import { type ReactNode, useEffect, useEffectEvent, useId, useLayoutEffect } from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";
import { Backdrop } from "./Backdrop";
import { closeOverlay, removeOverlay, showOverlay } from "./overlayStore";

type Props = { isVisible: boolean; onClose: () => void; children: ReactNode };

/** Renders `children` in the `OverlayProvider`. They keep their last props while closing. */
export function Overlay({ isVisible, onClose, children }: Props) {
  const id = useId();
  const requestClose = useEffectEvent(onClose);

  useLayoutEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isVisible]);

  useLayoutEffect(() => {
    if (!isVisible) {
      closeOverlay(id);
      return;
    }
    showOverlay(
      id,
      <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <Backdrop onPress={onClose} />
        {children}
      </View>,
      onClose,
    );
  }, [id, isVisible, onClose, children]);

  useLayoutEffect(() => () => removeOverlay(id), [id]);

  useEffect(() => {
    if (!isVisible || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible]);

  return null;
}
