import { Screen, ScreenHeader } from "@/components";

export default function DashboardRoute() {
  return <Screen isTab header={<ScreenHeader title="Dashboard" />} />;
}
