import type { StreetMapPin } from "@/services/streetMap";

// Pins are images because react-native-maps 1.27 clips or misplaces markers that hold views.
// From 10 reports the image shows the lower bound, such as "20+".
const CLUSTER_IMAGES = [
  { minCount: 1000, image: require("./icons/cluster-1000.png") },
  { minCount: 500, image: require("./icons/cluster-500.png") },
  { minCount: 100, image: require("./icons/cluster-100.png") },
  { minCount: 50, image: require("./icons/cluster-50.png") },
  { minCount: 20, image: require("./icons/cluster-20.png") },
  { minCount: 10, image: require("./icons/cluster-10.png") },
  { minCount: 9, image: require("./icons/cluster-9.png") },
  { minCount: 8, image: require("./icons/cluster-8.png") },
  { minCount: 7, image: require("./icons/cluster-7.png") },
  { minCount: 6, image: require("./icons/cluster-6.png") },
  { minCount: 5, image: require("./icons/cluster-5.png") },
  { minCount: 4, image: require("./icons/cluster-4.png") },
  { minCount: 3, image: require("./icons/cluster-3.png") },
  { minCount: 2, image: require("./icons/cluster-2.png") },
];

/** Returns undefined for a single report, which gets the default pin. */
export function getClusterIcon(reportCount: number): StreetMapPin["icon"] {
  const image = CLUSTER_IMAGES.find(({ minCount }) => reportCount >= minCount)?.image;
  return image && { image, anchor: { x: 0.5, y: 0.5 } };
}

/** The anchor puts the flame above and to the right of the hotspot's own cluster. */
export function getHotspotIcon(isIncreasing: boolean): StreetMapPin["icon"] {
  return {
    image: isIncreasing ? require("./icons/hotspot-rising.png") : require("./icons/hotspot.png"),
    anchor: { x: 0, y: 1 },
  };
}
