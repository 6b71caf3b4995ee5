import { Screen, ScreenHeader } from "@/components";

export default function FilesRoute() {
  return <Screen isTab header={<ScreenHeader title="Files" />} />;
}
