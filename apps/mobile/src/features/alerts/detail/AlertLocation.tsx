import type { AlertResponse } from "@/api/generated";
import { SectionHeader, showToast, Text } from "@/components";
import { MiniMap } from "@/features/map/MiniMap";
import { joinFacts, preventLineBreaks } from "@/lib/text";
import { useServices } from "@/services";

const MAP_HEIGHT = 140;
// About one metre.
const COORDINATE_DIGITS = 5;

export function AlertLocation({ alert: { lat, lng, city, state } }: { alert: AlertResponse }) {
  const { system } = useServices();
  const coordinates = `${lat.toFixed(COORDINATE_DIGITS)}, ${lng.toFixed(COORDINATE_DIGITS)}`;

  async function copyCoordinates() {
    await system.copyText(coordinates);
    showToast({ message: "Coordinates copied" });
  }

  return (
    <>
      <SectionHeader
        title="Location"
        action={{ label: "Copy coordinates", onPress: copyCoordinates }}
      />
      <MiniMap points={[{ lat, lng }]} height={MAP_HEIGHT} />
      <Text variant="secondary" tone="muted">
        {joinFacts(city, state === city ? null : state, preventLineBreaks(coordinates))}
      </Text>
    </>
  );
}
