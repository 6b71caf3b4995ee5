import { ActivityIndicator, StyleSheet, View } from "react-native";
import type { ProductFileResponse } from "@/api/generated";
import { Card, ListRow, StatTile, Text } from "@/components";
import { formatShortDate } from "@/lib/dates";
import { formatFileSize } from "@/lib/fileSizes";
import { formatCompactMoney, formatMoney } from "@/lib/money";
import { formatNumber } from "@/lib/numbers";
import { joinFacts } from "@/lib/text";
import { colors, spacing } from "@/theme";
import { FileStatusBadge } from "../FileStatusBadge";
import { isUnfinished } from "../fileStatus";
import { formatSaleDates } from "../fileText";
import { FileNotices } from "./FileNotices";

export function FileSummary({ file }: { file: ProductFileResponse }) {
  const uploader = file.uploaderEmail ? ` by ${file.uploaderEmail.split("@")[0]}` : "";
  const upload = `Uploaded ${formatShortDate(file.uploadedAt)}${uploader}`;
  return (
    <View style={styles.summary}>
      <View style={styles.statusRow}>
        <Text variant="secondary" tone="muted" style={styles.upload}>
          {joinFacts(upload, formatFileSize(file.sizeBytes))}
        </Text>
        <FileStatusBadge file={file} />
      </View>
      {isUnfinished(file) && (
        <Card padding="horizontal">
          <ListRow
            title={file.status === "parsing" ? "Reading the rows" : "Waiting its turn"}
            subtitle="This usually takes a few seconds. You can leave this screen."
            subtitleLines={3}
            leading={<ActivityIndicator aria-hidden color={colors.accent} />}
          />
        </Card>
      )}
      {file.status === "ready" && <FileFigures file={file} />}
      <FileNotices file={file} />
    </View>
  );
}

function FileFigures({ file }: { file: ProductFileResponse }) {
  return (
    <>
      <View style={styles.tiles}>
        <StatTile isCompact label="Rows loaded" value={formatNumber(file.rowCount)} />
        <StatTile isCompact label="Sales" value={formatCompactMoney(file.salesTotal)} />
        <StatTile
          isCompact
          label="Errors"
          value={formatNumber(file.errorCount)}
          tone={file.errorCount > 0 ? "warning" : "primary"}
        />
      </View>
      <Text variant="secondary" tone="muted">
        {joinFacts(`${formatMoney(file.salesTotal)} sold`, formatSaleDates(file))}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  statusRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  upload: { flex: 1 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
