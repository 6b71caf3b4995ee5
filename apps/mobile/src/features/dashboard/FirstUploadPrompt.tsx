import { Card, EmptyState } from "@/components";
import { useUploadFile } from "@/features/files/useUploadFile";
import { useIsAdmin } from "@/features/session";

export function FirstUploadPrompt() {
  const isAdmin = useIsAdmin();
  const { pickAndUpload, isDisabled } = useUploadFile();

  return (
    <Card padding="none">
      {isAdmin ? (
        <EmptyState
          icon="document-text-outline"
          title="Upload your first product file"
          message="Your Excel sales sheet fills the reports and names the products in alerts."
          action={{
            label: "Upload a file",
            icon: "cloud-upload-outline",
            isDisabled,
            onPress: pickAndUpload,
          }}
        />
      ) : (
        <EmptyState
          icon="document-text-outline"
          title="No product files yet"
          message="Sales reports appear once an admin uploads your first product file."
        />
      )}
    </Card>
  );
}
