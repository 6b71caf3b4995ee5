import { Screen, ScreenHeader } from "@/components";

export default function OffersRoute() {
  return <Screen isTab header={<ScreenHeader title="Offers" />} />;
}
