import { useRequestCodeMutation } from "@/src/api/auth";
import { useAsyncAction } from "@/src/hooks/use-async-action";
import { useLocale } from "@/src/hooks/use-locale";
import { useAppDispatch } from "@/src/store/hooks";
import { signOutReasonCleared } from "@/src/store/session/slice";

export function useCodeRequest(onSent: (email: string) => void) {
  const dispatch = useAppDispatch();
  const { language } = useLocale();
  const [requestCode] = useRequestCodeMutation();

  return useAsyncAction(async (email: string) => {
    dispatch(signOutReasonCleared());
    await requestCode({ email, language }).unwrap();
    onSent(email);
    return null;
  });
}
