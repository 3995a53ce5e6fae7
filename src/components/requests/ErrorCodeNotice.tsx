import { useTranslation } from "react-i18next";
import { Notice } from "@/src/components/ui/Notice";
import { translateErrorCode } from "@/src/i18n/translate-error-code";

type Props = { code: string | null | undefined; testID?: string };

export function ErrorCodeNotice({ code, testID }: Props) {
  const { t } = useTranslation();
  if (!code) return null;
  return <Notice tone="red" text={translateErrorCode(t, code)} testID={testID} />;
}
