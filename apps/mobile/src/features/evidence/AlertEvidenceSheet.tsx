import { EvidenceSheet } from "./EvidenceSheet";

type Props = { alertId: string; isVisible: boolean; onClose: () => void };

export function AlertEvidenceSheet({ alertId, ...sheetProps }: Props) {
  return <EvidenceSheet alertIds={[alertId]} {...sheetProps} />;
}
