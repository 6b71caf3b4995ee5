export { TeamScreen as default } from "@/features/settings/team/TeamScreen";
