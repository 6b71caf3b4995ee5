import { useState } from "react";
import { useIsOffline } from "@/api";
import { ActionSheet, Button } from "@/components";
import type { ReportQuery } from "../selection";
import { EmailSheet } from "./EmailSheet";
import { EXPORT_KINDS } from "./exportKinds";
import { useExportDownload } from "./useExportDownload";

export function ExportButtons({ query, isDisabled }: { query: ReportQuery; isDisabled: boolean }) {
  const isUnavailable = useIsOffline() || isDisabled;
  const [visibleSheet, setVisibleSheet] = useState<"download" | "email" | null>(null);
  const download = useExportDownload();
  const closeSheet = () => setVisibleSheet(null);

  return (
    <>
      <Button
        label="Download"
        icon="download-outline"
        variant="outlined"
        isFlexible
        isBusy={download.isPending}
        isDisabled={isUnavailable}
        onPress={() => setVisibleSheet("download")}
      />
      <Button
        label="Email"
        icon="mail-outline"
        isFlexible
        isDisabled={isUnavailable}
        onPress={() => setVisibleSheet("email")}
      />
      <ActionSheet
        isVisible={visibleSheet === "download"}
        onClose={closeSheet}
        title="Download report"
        actions={EXPORT_KINDS.map(({ options, ...action }) => ({
          ...action,
          isDisabled: isUnavailable,
          onPress: () => download.mutate({ ...query, ...options }),
        }))}
      />
      <EmailSheet request={query} isVisible={visibleSheet === "email"} onClose={closeSheet} />
    </>
  );
}
