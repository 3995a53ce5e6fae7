import { shallowEqual } from "react-redux";
import { selectComplaintList } from "@/src/api/subscriber-complaints";
import { useAppSelector } from "@/src/store/hooks";

/** Reads the counts that `ComplaintMonitor` keeps current. `openCount` is new plus answered. */
export function useComplaintCounts(): { newCount: number; openCount: number } {
  return useAppSelector((state) => {
    const counts = selectComplaintList(state).data?.pages[0]?.counts ?? { new: 0, answered: 0 };
    return { newCount: counts.new, openCount: counts.new + counts.answered };
  }, shallowEqual);
}
