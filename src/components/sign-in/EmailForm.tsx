import { codeRequestSchema } from "@dawnstand/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { FormTextField } from "@/src/components/ui/FormTextField";
import { PillButton } from "@/src/components/ui/PillButton";
import { useCodeRequest } from "@/src/hooks/sign-in/use-code-request";

const emailFormSchema = codeRequestSchema.pick({ email: true });

function openCodeEntry(email: string) {
  router.navigate({ pathname: "/enter-code", params: { email } });
}

export function EmailForm() {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest(openCodeEntry);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: "" },
  });
  const submitForm = () => void handleSubmit(({ email }) => codeRequest.start(email))();

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t("signIn.email")}
        hint={t("signIn.emailHint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
        testID="sign-in-email"
      />
      <ErrorCodeNotice code={codeRequest.errorCode} testID="sign-in-request-error" />
      <PillButton
        label={t("signIn.sendCode")}
        icon="mail-outline"
        isBusy={codeRequest.isRunning}
        onPress={submitForm}
        testID="sign-in-send-code"
      />
      <PillButton
        label={t("signIn.haveCode")}
        variant="text"
        onPress={() => void handleSubmit(({ email }) => openCodeEntry(email))()}
        testID="sign-in-have-code"
      />
    </>
  );
}
