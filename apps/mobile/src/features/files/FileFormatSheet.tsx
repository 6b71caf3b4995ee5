import { Button, Card, KeyValueRow, RowGroup, Sheet, Text } from "@/components";
import { useTemplateDownload } from "./downloads";

const COLUMN_EXAMPLES = {
  SKU: "HO-200",
  Name: "Hair Oil 200 ml",
  Category: "Hair care",
  Price: "185.00",
  "Units Sold": "120",
  "Sale Date": "15/04/2026",
  "Batch (optional)": "AH-2204",
  "State (optional)": "Karnataka",
};

export function FileFormatSheet(props: { isVisible: boolean; onClose: () => void }) {
  const templateDownload = useTemplateDownload();
  return (
    <Sheet
      {...props}
      title="What your file needs"
      footer={<Button {...templateDownload} isFlexible />}
    >
      <Text tone="secondary">
        An .xlsx or .xls file of up to 10 MB and 50,000 rows, with these columns in any order. Names
        such as Item Code, Rate, Qty and Invoice Date work too.
      </Text>
      <Card padding="horizontal">
        <RowGroup>
          {Object.entries(COLUMN_EXAMPLES).map(([column, example]) => (
            <KeyValueRow key={column} label={column} value={example} />
          ))}
        </RowGroup>
      </Card>
    </Sheet>
  );
}
