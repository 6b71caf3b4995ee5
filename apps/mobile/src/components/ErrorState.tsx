import { Button } from "./Button";
import { StateMessage } from "./StateMessage";

type Props = {
  title?: string;
  message: string;
  onRetry?: () => void;
  isRetrying?: boolean;
};

export function ErrorState({ title = "Couldn’t load this", message, onRetry, isRetrying }: Props) {
  return (
    <StateMessage icon="alert-circle-outline" tone="warning" title={title} message={message}>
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
