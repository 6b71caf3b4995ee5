import { formatPercent } from "@/lib/numbers";
import { fonts } from "@/theme";
import { Text, type TextProps } from "./Text";

type Props = {
  /** The signed change, where 24 means 24% more. */
  percent: number;
  /** What the change is measured against, such as "on Q2". */
  suffix: string;
  isIncreaseGood: boolean;
  align?: TextProps["align"];
};

export function ChangeIndicator({ percent, suffix, isIncreaseGood, align }: Props) {
  const magnitude = Math.abs(percent);
  const amount = formatPercent(magnitude / 100, magnitude < 10 ? 1 : 0);
  const isIncrease = percent > 0;

  if (amount === formatPercent(0)) {
    return (
      <Text variant="secondary" tone="muted" align={align}>
        No change {suffix}
      </Text>
    );
  }
  return (
    <Text
      aria-label={`${isIncrease ? "Up" : "Down"} ${amount} ${suffix}`}
      variant="secondary"
      tone="muted"
      align={align}
    >
      <Text
        variant="secondary"
        tone={isIncrease === isIncreaseGood ? "accent" : "danger"}
        style={{ fontFamily: fonts.semibold }}
      >
        {isIncrease ? "▲" : "▼"} {amount}
      </Text>{" "}
      {suffix}
    </Text>
  );
}
