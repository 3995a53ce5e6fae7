import type { SubscriberComplaint } from "@dawnstand/contract";
import {
  selectComplaintList,
  useGetSubscriberComplaintQuery,
} from "@/src/api/subscriber-complaints";
import { useAppSelector } from "@/src/store/hooks";
import { addListFallback } from "@/src/utils/requests/add-list-fallback";
import type { QueryState } from "@/src/utils/requests/query-state";

export function useSubscriberComplaint(id: string): QueryState<SubscriberComplaint> {
  const query = useGetSubscriberComplaintQuery(id);
  return addListFallback(query, id, [useAppSelector(selectComplaintList)]);
}
