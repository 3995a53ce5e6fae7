import { selectIsForeground, selectIsOnline } from "@/src/store/connectivity";
import { useAppSelector } from "@/src/store/hooks";

/** False with no connection, and also when the phone has one but the server does not answer. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

export function useIsForeground(): boolean {
  return useAppSelector(selectIsForeground);
}
