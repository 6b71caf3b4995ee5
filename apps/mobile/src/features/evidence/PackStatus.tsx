import { useEffect } from "react";
import type { EvidenceExportResponse } from "@/api/generated";
import { Card, IconTile, KeyValueRow, ListRow, playHaptic, RowGroup } from "@/components";
import { formatFileSize } from "@/lib/fileSizes";
import { formatCount, joinFacts } from "@/lib/text";

export function BuildingPack() {
  return (
    <ListRow
      title="Building your pack"
      subtitle="With many photos this can take a minute."
      leading={<IconTile icon="hourglass-outline" tone="info" />}
    />
  );
}

export function ReadyPack({ pack }: { pack: EvidenceExportResponse }) {
  useEffect(() => playHaptic("success"), []);

  return (
    <>
      <ListRow
        title="Your pack is ready"
        subtitle={joinFacts(
          formatCount(pack.reportCount, "report"),
          `ZIP, ${formatFileSize(pack.sizeBytes ?? 0)}`,
        )}
        leading={<IconTile icon="checkmark-circle-outline" tone="accent" />}
      />
      <Card padding="horizontal">
        <RowGroup>
          <KeyValueRow
            label="Reporter details"
            value={pack.includeReporterDetails ? "Included" : "Left out"}
          />
          <KeyValueRow
            label="Photos"
            value={pack.includeReporterDetails ? "Originals" : "Copies without EXIF"}
          />
          <KeyValueRow label="Checksums" value="SHA256SUMS" isMono />
        </RowGroup>
      </Card>
    </>
  );
}
