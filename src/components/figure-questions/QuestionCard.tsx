import { useTranslation } from "react-i18next";
import { describeSaveRow } from "@/src/components/outbox/describe-save-row";
import { ProductLine } from "@/src/components/products/ProductLine";
import { Notice } from "@/src/components/ui/Notice";
import { Panel } from "@/src/components/ui/Panel";
import { Typography } from "@/src/components/ui/Typography";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useFormatters } from "@/src/hooks/use-formatters";
import { useAppDispatch } from "@/src/store/hooks";
import type { FigureQuestion } from "@/src/store/outbox/questions";
import { keepRecordedFigure } from "@/src/store/record-day/answers";
import { ConflictChoices } from "./ConflictChoices";

type Props = { question: FigureQuestion };

export function QuestionCard({ question }: Props) {
  const { logKey, row, conflict } = question;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const { pointsOfSale } = useSelectedPointOfSale();
  const pointOfSale = pointsOfSale.find(({ id }) => id === logKey.pos_id);

  return (
    <Panel testID="question-card">
      <ProductLine product={row.product}>
        <Typography variant="caption">
          {[pointOfSale?.name, formatDate(logKey.date, "compact")].filter(Boolean).join(" · ")}
        </Typography>
      </ProductLine>
      {conflict ? (
        <ConflictChoices question={question} conflict={conflict} />
      ) : (
        <Notice
          tone="amber"
          text={t("figureQuestions.deleted")}
          detail={describeSaveRow(t, row)}
          action={{
            label: t("outbox.discard.action"),
            onPress: () => void dispatch(keepRecordedFigure(question)),
          }}
          testID="question-deleted"
        />
      )}
    </Panel>
  );
}
