import { Button } from "./Button";
import type { IconName } from "./Icon";
import { StateMessage } from "./StateMessage";

type Props = {
  icon?: IconName;
  title?: string;
  message: string;
  onRetry?: () => void;
  isRetrying?: boolean;
};

export function ErrorState({
  icon = "alert-circle-outline",
  title = "This didn’t load",
  message,
  onRetry,
  isRetrying,
}: Props) {
  return (
    <StateMessage icon={icon} tone="warning" title={title} message={message}>
      {onRetry && (
        <Button
          variant="outlined"
          icon="refresh-outline"
          label="Retry"
          isBusy={isRetrying}
          onPress={onRetry}
        />
      )}
    </StateMessage>
  );
}
