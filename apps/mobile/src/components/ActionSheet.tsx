import type { Action } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { ListRow } from "./ListRow";
import { RowGroup } from "./RowGroup";
import { Sheet } from "./Sheet";

export type SheetAction = Action & {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
};

type Props = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
};

export function ActionSheet({ actions, ...props }: Props) {
  return (
    <Sheet {...props}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            titleTone={action.isDestructive ? "danger" : "primary"}
            leading={
              <IconTile icon={action.icon} tone={action.isDestructive ? "danger" : "accent"} />
            }
            hasChevron={false}
            isDisabled={action.isDisabled}
            onPress={() => {
              props.onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
