import { type Action, Button } from "./Button";
import type { IconName } from "./Icon";
import { StateMessage } from "./StateMessage";

type Props = {
  icon: IconName;
  title: string;
  message: string;
  action?: Action & { isBusy?: boolean };
  secondaryAction?: Action & { isBusy?: boolean };
};

export function EmptyState({ action, secondaryAction, ...props }: Props) {
  return (
    <StateMessage tone="accent" {...props}>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="outlined" {...secondaryAction} />}
    </StateMessage>
  );
}
