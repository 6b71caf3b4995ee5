import { Badge } from "@/components";
import { type FileState, getStatusDisplay } from "./fileStatus";

export function FileStatusBadge({ file }: { file: FileState }) {
  return <Badge {...getStatusDisplay(file)} />;
}
