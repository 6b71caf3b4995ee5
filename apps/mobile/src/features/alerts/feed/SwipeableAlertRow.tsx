import { memo, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { showErrorToast } from "@/api";
import type { AlertResponse } from "@/api/generated";
import { Icon, type IconName, SpringPressable, Text } from "@/components";
import { colors, radii, spacing, type Tone, tones } from "@/theme";
import { AlertRow } from "../AlertRow";
import { NEXT_STATUSES, STATUS_DISPLAYS } from "../alertStatuses";
import { useSetAlertRead, useTriageAlert } from "../queries";

type RowAction = { label: string; icon: IconName; tone: Tone; perform: () => void };

type Props = {
  alert: AlertResponse;
  timeLabel: string;
  /** Lets the list close the row that was open before this one. */
  onOpen: (row: SwipeableMethods) => void;
};

/** Swiping left offers the next statuses, and swiping right toggles read. */
export const SwipeableAlertRow = memo(function SwipeableAlertRow({
  alert,
  timeLabel,
  onOpen,
}: Props) {
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipedAlertId, setSwipedAlertId] = useState<string | null>(null);
  const { statusActions, readAction } = useRowActions(alert);
  const isSwiped = swipedAlertId === alert.id;
  const actions = [...statusActions, readAction];

  // FlashList reuses this row for other alerts, which must not inherit its open actions.
  useEffect(() => {
    if (swipedAlertId === null || swipedAlertId === alert.id) return;
    swipeable.current?.reset();
    setSwipedAlertId(null);
  }, [alert.id, swipedAlertId]);

  function startSwipe() {
    setSwipedAlertId(alert.id);
    if (swipeable.current) onOpen(swipeable.current);
  }

  function finishSwipe(direction: SwipeDirection) {
    if (direction !== SwipeDirection.RIGHT) return;
    readAction.perform();
    swipeable.current?.close();
  }

  function renderActions(visibleActions: RowAction[], row: SwipeableMethods) {
    return (
      <View aria-hidden={!isSwiped} style={styles.actions}>
        {visibleActions.map((action) => (
          <ActionButton key={action.label} action={action} onPerformed={row.close} />
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableWillOpen={finishSwipe}
      onSwipeableClose={() => setSwipedAlertId(null)}
      renderLeftActions={(_progress, _translation, row) => renderActions([readAction], row)}
      renderRightActions={(_progress, _translation, row) => renderActions(statusActions, row)}
      childrenContainerStyle={styles.row}
    >
      <AlertRow
        alert={alert}
        timeLabel={timeLabel}
        // A press on a swiped row only closes it.
        disabled={isSwiped}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.perform()
        }
      />
    </Swipeable>
  );
});

function useRowActions(alert: AlertResponse) {
  const triageAlert = useTriageAlert();
  const setAlertRead = useSetAlertRead();
  const path = { alert_id: alert.id };
  const callbacks = { onError: showErrorToast };

  const statusActions = NEXT_STATUSES[alert.status].map(
    (status): RowAction => ({
      ...STATUS_DISPLAYS[status],
      label: STATUS_DISPLAYS[status].actionLabel,
      perform: () => triageAlert.mutate({ path, body: { status, read: true } }, callbacks),
    }),
  );
  const readAction: RowAction = {
    label: alert.read ? "Mark unread" : "Mark read",
    icon: alert.read ? "mail-unread-outline" : "mail-open-outline",
    tone: "accent",
    perform: () => setAlertRead.mutate({ path, body: { read: !alert.read } }, callbacks),
  };
  return { statusActions, readAction };
}

function ActionButton({ action, onPerformed }: { action: RowAction; onPerformed: () => void }) {
  const { foreground, background } = tones[action.tone];
  return (
    <SpringPressable
      aria-label={action.label}
      haptic="selection"
      onPress={() => {
        action.perform();
        onPerformed();
      }}
      style={[styles.action, { backgroundColor: background }]}
    >
      <Icon name={action.icon} color={foreground} />
      <Text variant="caption" style={{ color: foreground }}>
        {action.label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, backgroundColor: colors.page },
  actions: { flexDirection: "row", gap: spacing.xs, padding: spacing.sm },
  action: {
    minWidth: 72,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
});
