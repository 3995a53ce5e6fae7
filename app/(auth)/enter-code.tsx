import { SIGN_IN_CODE_LENGTH } from "@dawnstand/contract";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { StandaloneScreen } from "@/src/components/shell/StandaloneScreen";
import { CodeInput } from "@/src/components/sign-in/CodeInput";
import { ResendCodeButton } from "@/src/components/sign-in/ResendCodeButton";
import { PillButton } from "@/src/components/ui/PillButton";
import { ScreenHeader } from "@/src/components/ui/ScreenHeader";
import { Typography } from "@/src/components/ui/Typography";
import { useCodeSignIn } from "@/src/hooks/sign-in/use-code-sign-in";

export default function EnterCodeScreen() {
  const { t } = useTranslation();
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const [code, setCode] = useState("");
  const codeSignIn = useCodeSignIn(email);
  if (!email) return <Redirect href="/sign-in" />;

  function changeCode(nextCode: string) {
    setCode(nextCode);
    codeSignIn.clearError();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) codeSignIn.start(nextCode);
  }

  return (
    <StandaloneScreen header={<ScreenHeader title={t("signIn.code.title")} />}>
      <View>
        <Typography color="softInk">{t("signIn.code.sentTo")}</Typography>
        <Typography variant="strong">{email}</Typography>
      </View>
      <CodeInput
        code={code}
        isInvalid={codeSignIn.errorCode === "wrong_code"}
        onChange={changeCode}
      />
      {codeSignIn.errorCode ? (
        <ErrorCodeNotice code={codeSignIn.errorCode} testID="sign-in-code-error" />
      ) : (
        <Typography variant="caption">{t("signIn.code.hint")}</Typography>
      )}
      <PillButton
        label={t("signIn.code.submit")}
        isBusy={codeSignIn.isRunning}
        onPress={() => codeSignIn.start(code)}
        testID="sign-in-submit"
      />
      <ResendCodeButton email={email} onSent={() => changeCode("")} />
    </StandaloneScreen>
  );
}
