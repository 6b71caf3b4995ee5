export { BrandProfileScreen as default } from "@/features/settings/BrandProfileScreen";
