import type { MapStyleElement } from "react-native-maps";
import { colors } from "@/theme";

const HIDDEN = [{ visibility: "off" }];

export const googleMapStyle: MapStyleElement[] = [
  { elementType: "geometry", stylers: [{ color: colors.card }] },
  { elementType: "labels.icon", stylers: HIDDEN },
  { elementType: "labels.text.fill", stylers: [{ color: colors.textMuted }] },
  { elementType: "labels.text.stroke", stylers: [{ color: colors.page }] },
  // Google's borders and region names vary with the device's country. India's border is drawn only
  // by the zone polygons, which include all of Jammu and Kashmir, Ladakh and Arunachal Pradesh.
  { featureType: "administrative", elementType: "geometry", stylers: HIDDEN },
  { featureType: "administrative.province", elementType: "labels", stylers: HIDDEN },
  { featureType: "poi", stylers: HIDDEN },
  { featureType: "transit", stylers: HIDDEN },
  { featureType: "road", elementType: "geometry", stylers: [{ color: colors.border }] },
  {
    featureType: "road.highway",
    elementType: "geometry",
    stylers: [{ color: colors.borderStrong }],
  },
  { featureType: "water", elementType: "geometry", stylers: [{ color: colors.inset }] },
];
