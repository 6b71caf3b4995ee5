import { Screen, ScreenHeader } from "@/components";

export default function AlertsRoute() {
  return <Screen isTab header={<ScreenHeader title="Alerts" />} />;
}
