import { useTranslation } from "react-i18next";
import { ProductLine } from "@/src/components/products/ProductLine";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { Panel } from "@/src/components/ui/Panel";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { keepStoredCount, replaceStoredCount } from "@/src/store/check-in/answers";
import { useAppDispatch } from "@/src/store/hooks";
import type { CountQuestion } from "@/src/store/outbox/count-questions";

type Props = { question: CountQuestion };

export function CountQuestionCard({ question }: Props) {
  const { write, line, storedQty } = question;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Panel testID="question-card">
      <ProductLine product={line.product}>
        <Typography variant="caption">
          {t("orders.numbered", { number: write.orderNumber })}
        </Typography>
      </ProductLine>
      <Typography variant="strong" testID="question-figures">
        {t("checkIn.question", { stored: storedQty, entered: line.counted_qty })}
      </Typography>
      <ButtonRow>
        <PillButton
          label={t("figureQuestions.keep", { figure: storedQty })}
          variant="outline"
          isCompact
          onPress={() => void dispatch(keepStoredCount(question))}
          testID="question-keep"
        />
        <PillButton
          label={t("figureQuestions.use", { figure: line.counted_qty })}
          variant="outline"
          isCompact
          onPress={() => void dispatch(replaceStoredCount(question))}
          testID="question-replace"
        />
      </ButtonRow>
    </Panel>
  );
}
