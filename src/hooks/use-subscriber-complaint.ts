import type { SubscriberComplaint } from "@dawnstand/contract";
import {
  selectComplaintList,
  useGetSubscriberComplaintQuery,
} from "@/src/api/subscriber-complaints";
import type { QueryState } from "@/src/components/query-state";
import { useAppSelector } from "@/src/store/hooks";
import { addListFallback } from "@/src/utils/add-list-fallback";

export function useSubscriberComplaint(id: string): QueryState<SubscriberComplaint> {
  const query = useGetSubscriberComplaintQuery(id);
  return addListFallback(query, id, [useAppSelector(selectComplaintList)]);
}
