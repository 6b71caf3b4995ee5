import { Divider, Icon, ListRow } from "@/components";
import { formatCount } from "@/lib/text";

export function OutsideIndiaRow({ count, onPress }: { count: number; onPress: () => void }) {
  if (count === 0) return null;
  return (
    <>
      <Divider />
      <ListRow
        title={`${formatCount(count, "report")} from outside India`}
        subtitle="Not in the chart or the total"
        isEmphasized={false}
        leading={<Icon name="globe-outline" tone="muted" />}
        onPress={onPress}
      />
    </>
  );
}
