import { useTranslation } from "react-i18next";
import { Typography } from "@/src/components/ui/Typography";

type Props = { checkedCount: number; totalCount: number };

export function CountProgress({ checkedCount, totalCount }: Props) {
  const { t } = useTranslation();
  const isComplete = totalCount > 0 && checkedCount === totalCount;
  return (
    <Typography variant="label" color={isComplete ? "green" : "softInk"} testID="count-progress">
      {t("countList.progress", { checkedCount, totalCount })}
    </Typography>
  );
}
