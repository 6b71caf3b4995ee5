import { useCursorList } from "@/api";
import { listMembersInfiniteOptions } from "@/api/generated/@tanstack/react-query.gen";

export function useTeamMembers() {
  return useCursorList(listMembersInfiniteOptions());
}
