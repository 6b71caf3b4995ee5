export { ZoneMapScreen as default } from "@/features/map/ZoneMapScreen";
