import { memo } from "react";
import { View } from "react-native";
import { PieChart } from "react-native-gifted-charts";
import { colors } from "@/theme";
import type { SliceTarget } from "../useReportNavigation";
import type { Sector } from "./chartData";

export const DONUT_RADIUS = 96;
export const DONUT_INNER_RADIUS = 68;
const SECTOR_GAP = 2;

type Props = { sectors: Sector[]; onOpenSlice: (target: SliceTarget) => void };

// PieChart remounts its drawing on every render, which would drop a press in progress.
export const Donut = memo(function Donut({ sectors, onOpenSlice }: Props) {
  return (
    <View aria-hidden testID="report-donut">
      <PieChart
        donut
        data={sectors.map(({ share, color, target }) => ({
          value: share,
          color,
          onPress: () => onOpenSlice(target),
        }))}
        radius={DONUT_RADIUS}
        innerRadius={DONUT_INNER_RADIUS}
        innerCircleColor={colors.card}
        strokeColor={colors.card}
        strokeWidth={SECTOR_GAP}
      />
    </View>
  );
});
