export { HotspotsScreen as default } from "@/features/hotspots/HotspotsScreen";
