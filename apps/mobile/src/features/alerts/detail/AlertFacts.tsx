import { router } from "expo-router";
import type { AlertDetailResponse } from "@/api/generated";
import { Card, KeyValueRow, RowGroup } from "@/components";

export function AlertFacts({ alert }: { alert: AlertDetailResponse }) {
  const { productSku, batch, shopName, consumerId, consumerName } = alert;
  return (
    <Card padding="horizontal">
      <RowGroup>
        {productSku && <KeyValueRow label="SKU" value={productSku} isMono />}
        {batch && <KeyValueRow label="Batch" value={batch} isMono />}
        {shopName && <KeyValueRow label="Shop" value={shopName} />}
        <KeyValueRow
          label="Reported by"
          value={consumerName ?? "Anonymous"}
          onPress={consumerId ? () => router.navigate(`/consumers/${consumerId}`) : undefined}
        />
      </RowGroup>
    </Card>
  );
}
