import { router } from "expo-router";
import type { ProductFileResponse } from "@/api/generated";
import { IconTile, ListRow } from "@/components";
import { formatShortDate } from "@/lib/dates";
import { joinFacts } from "@/lib/text";
import { FileStatusBadge } from "./FileStatusBadge";
import { getStatusDisplay, isLeftOut, isUnfinished } from "./fileStatus";
import { describeImport } from "./fileText";

export function FileRow({ file }: { file: ProductFileResponse }) {
  const facts = joinFacts(
    formatShortDate(file.uploadedAt),
    isUnfinished(file) ? "Reading the rows…" : describeImport(file),
  );
  return (
    <ListRow
      title={file.fileName}
      subtitle={isLeftOut(file) ? `${facts}\nNot in reports: repeats an earlier file` : facts}
      subtitleLines={4}
      leading={<IconTile icon="document-text-outline" tone={getStatusDisplay(file).tone} />}
      trailing={<FileStatusBadge file={file} />}
      hasChevron={false}
      onPress={() => router.navigate(`/files/${file.id}`)}
    />
  );
}
