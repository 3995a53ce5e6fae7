import { useNavigation } from "expo-router";
import { useRequestCodeMutation } from "@/src/api/auth";
import { useAsyncAction } from "@/src/hooks/use-async-action";
import { useLocale } from "@/src/hooks/use-locale";
import { useAppDispatch } from "@/src/store/hooks";
import { signOutReasonCleared } from "@/src/store/session/slice";

export function useCodeRequest(onSent: (email: string) => void) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { language } = useLocale();
  const [requestCode] = useRequestCodeMutation();

  return useAsyncAction(async (email: string) => {
    dispatch(signOutReasonCleared());
    await requestCode({ email, language }).unwrap();
    // A slow mail server can answer after the vendor has entered the code.
    if (navigation.isFocused()) onSent(email);
    return null;
  });
}
