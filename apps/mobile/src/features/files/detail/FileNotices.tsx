import { useState } from "react";
import type { ProductFileResponse, SkippedSheetResponse } from "@/api/generated";
import { Button, ButtonRow, Notice } from "@/components";
import { useIsAdmin } from "@/features/session";
import { formatCount } from "@/lib/text";
import { useTemplateDownload } from "../downloads";
import { isLeftOut } from "../fileStatus";
import { describeOverlap } from "../fileText";
import { OverlapSheet } from "../OverlapSheet";
import { useUploadFile } from "../useUploadFile";

type Props = { file: ProductFileResponse };

export function FileNotices({ file }: Props) {
  const { skippedSheets } = file;
  return (
    <>
      {file.failureReason && <FailureNotice file={file} reason={file.failureReason} />}
      {isLeftOut(file) && <LeftOutNotice file={file} />}
      {skippedSheets.length > 0 && (
        <Notice
          title={`${formatCount(skippedSheets.length, "sheet")} skipped`}
          message={skippedSheets.map(describeSkippedSheet).join("\n")}
        />
      )}
      {file.hasMonthFirstDates && (
        <Notice message="This file’s dates put the month first, so 04/05 was read as 5 April." />
      )}
    </>
  );
}

function describeSkippedSheet({ name, missingColumns }: SkippedSheetResponse): string {
  return `“${name}” is missing ${missingColumns.join(", ")}.`;
}

function FailureNotice({ file, reason }: Props & { reason: string }) {
  const isAdmin = useIsAdmin();
  const templateDownload = useTemplateDownload();
  const { pickAndUpload, isDisabled } = useUploadFile({ replacesFileId: file.id });
  const uploadLabel = file.replacesFileId ? "Try the replacement again" : "Upload a corrected file";
  return (
    <>
      <Notice tone="danger" title="Nothing was loaded" message={reason} />
      <ButtonRow>
        {isAdmin && (
          <Button
            icon="cloud-upload-outline"
            label={uploadLabel}
            onPress={pickAndUpload}
            isDisabled={isDisabled}
            isFlexible
          />
        )}
        <Button variant="outlined" {...templateDownload} isFlexible />
      </ButtonRow>
    </>
  );
}

function LeftOutNotice({ file }: Props) {
  const isAdmin = useIsAdmin();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const action = { label: "Replace or count both", onPress: () => setIsSheetVisible(true) };
  const message = describeOverlap(file);
  return (
    <>
      <Notice
        tone="warning"
        title="Left out of your reports"
        message={isAdmin ? message : `${message} An admin decides which to count.`}
        action={isAdmin ? action : undefined}
      />
      <OverlapSheet
        file={file}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
