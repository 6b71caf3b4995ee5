export { HotspotScreen as default } from "@/features/hotspots/HotspotScreen";
