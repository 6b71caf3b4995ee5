import { Screen, ScreenHeader } from "@/components";

export default function ReportsRoute() {
  return <Screen isTab header={<ScreenHeader title="Reports" />} />;
}
