import { router } from "expo-router";
import type { ProductFileResponse } from "@/api/generated";
import { Card, IconTile, ListRow } from "@/components";
import { FileStatusBadge } from "@/features/files/FileStatusBadge";
import { formatShortDate } from "@/lib/dates";
import { formatCount, joinFacts } from "@/lib/text";

export function LastUploadTile({ file }: { file: ProductFileResponse }) {
  const rowCount = file.status === "ready" ? formatCount(file.rowCount, "row") : null;

  return (
    <Card padding="horizontal" onPress={() => router.navigate(`/files/${file.id}`)}>
      <ListRow
        title={file.fileName}
        subtitle={joinFacts("Last upload", formatShortDate(file.uploadedAt), rowCount)}
        isEmphasized={false}
        titleLines={1}
        leading={<IconTile icon="document-text-outline" tone="accent" />}
        trailing={<FileStatusBadge file={file} />}
      />
    </Card>
  );
}
