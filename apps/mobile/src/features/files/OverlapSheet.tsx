import { useMutation } from "@tanstack/react-query";
import { getErrorMessage, useIsOffline } from "@/api";
import type { OverlapDecision, ProductFileResponse } from "@/api/generated";
import { resolveFileOverlapsMutation } from "@/api/generated/@tanstack/react-query.gen";
import { Button, Card, ListRow, Notice, RowGroup, Sheet, showToast, Text } from "@/components";
import { pluralize } from "@/lib/text";
import { describeContents, describeOverlap, describeUnrepeatedRows } from "./fileText";
import { invalidateFileData } from "./queries";

const ERROR_MESSAGES = { file_has_no_overlap: "Another admin has already decided this." };

type Props = { file: ProductFileResponse; isVisible: boolean; onClose: () => void };

export function OverlapSheet({ file, isVisible, onClose }: Props) {
  const isOffline = useIsOffline();
  const earlierFiles = pluralize(file.overlaps.length, "earlier file");
  const lossWarning = file.overlaps
    .flatMap((overlap) => describeUnrepeatedRows(overlap) ?? [])
    .join("\n");
  const resolution = useMutation({
    ...resolveFileOverlapsMutation(),
    onSuccess() {
      onClose();
      showToast({ message: `${file.fileName} now counts in your reports` });
    },
    onSettled: invalidateFileData,
  });

  function getButtonProps(decision: OverlapDecision) {
    const isBusy = resolution.isPending && resolution.variables.body.decision === decision;
    return {
      isBusy,
      isDisabled: isOffline || (resolution.isPending && !isBusy),
      isFlexible: true,
      onPress: () => resolution.mutate({ path: { file_id: file.id }, body: { decision } }),
    };
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="These sales are already here"
      footer={
        <>
          <Button variant="outlined" label="Count both" {...getButtonProps("countBoth")} />
          <Button label={`Replace the ${earlierFiles}`} {...getButtonProps("replaceEarlier")} />
        </>
      }
    >
      <Text tone="secondary">
        {describeOverlap(file)} The new file stays out of your reports until you choose.
      </Text>
      {lossWarning !== "" && <Notice tone="warning" message={lossWarning} />}
      <Card padding="horizontal" label="New file">
        <ListRow title={file.fileName} subtitle={describeContents(file)} subtitleLines={3} />
      </Card>
      <Card padding="horizontal" label="Replacing deletes" labelTone="warning">
        <RowGroup>
          {file.overlaps.map(({ earlierFile }) => (
            <ListRow
              key={earlierFile.id}
              title={earlierFile.fileName}
              subtitle={describeContents(earlierFile)}
              subtitleLines={3}
            />
          ))}
        </RowGroup>
      </Card>
      {resolution.error && (
        <Notice tone="danger" message={getErrorMessage(resolution.error, ERROR_MESSAGES)} />
      )}
    </Sheet>
  );
}
