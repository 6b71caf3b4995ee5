import { Card, IconTile, ListRow, RowGroup, SwitchRow } from "@/components";

type Props = {
  hideDismissed: boolean;
  onChangeHideDismissed: (hideDismissed: boolean) => void;
  onOpenMap: () => void;
};

export function CounterfeitOptions({ hideDismissed, onChangeHideDismissed, onOpenMap }: Props) {
  return (
    <Card padding="horizontal">
      <RowGroup>
        <SwitchRow
          title="Hide dismissed"
          subtitle="Applies to the chart, map, records and exports"
          value={hideDismissed}
          onValueChange={onChangeHideDismissed}
        />
        <ListRow
          title="See it on the Zone map"
          isEmphasized={false}
          leading={<IconTile icon="map-outline" tone="accent" />}
          onPress={onOpenMap}
        />
      </RowGroup>
    </Card>
  );
}
