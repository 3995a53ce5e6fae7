import type { ReturnFormDetail } from "@dawnstand/contract";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CountList } from "@/src/components/count-list/CountList";
import type { CountRowBinding } from "@/src/components/count-list/CountRow";
import { ChipRow } from "@/src/components/ui/ChipRow";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { Typography } from "@/src/components/ui/Typography";
import { useCountList } from "@/src/hooks/count-list/use-count-list";
import { useReturnDeadline } from "@/src/hooks/returns/use-return-deadline";
import { useReturnFields } from "@/src/hooks/returns/use-return-fields";
import { useReturnPrefill } from "@/src/hooks/returns/use-return-prefill";
import { useReturnStands } from "@/src/hooks/returns/use-return-stands";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { useAppSelector } from "@/src/store/hooks";
import { selectLocalSources } from "@/src/store/stock/local-changes";
import type { QueryState } from "@/src/utils/requests/query-state";
import { createReturnRow, type ReturnRow } from "@/src/utils/returns/return-counts";
import { parseCountKey } from "@/src/utils/returns/return-draft";
import { sumLostCopies } from "@/src/utils/stock/live-return-form";
import { DeleteReturnButton } from "./DeleteReturnButton";
import { ReturnCountRow } from "./ReturnCountRow";
import { ReturnEditorFooter } from "./ReturnEditorFooter";
import { ReturnPrefillControl } from "./ReturnPrefillControl";
import { ReturnScanner } from "./ReturnScanner";

type Props = { form: ReturnFormDetail; query: QueryState; shouldPrefill: boolean };

export function ReturnEditor({ form, query, shouldPrefill }: Props) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const styles = useStyles();
  const { timeLeft } = useReturnDeadline(form.deadline);
  const isClosed = timeLeft === null;
  const { stands, isByStand, posId, selectStand } = useReturnStands(form);
  const standName = isByStand ? stands.find((stand) => stand.posId === posId)?.name : undefined;
  const { isPrefilled, setIsPrefilled, isStarted } = useReturnPrefill(
    form,
    shouldPrefill && !isClosed,
  );
  const fields = useReturnFields(form, isPrefilled && !isClosed, isByStand);
  const [isScanning, setIsScanning] = useState(false);
  // Fixed when the filter is switched on, so that a row does not vanish while it is edited.
  const [filterIds, setFilterIds] = useState<ReadonlySet<string> | null>(null);

  const sources = useAppSelector(selectLocalSources);
  const rows = useMemo(() => {
    const lostCounts = sumLostCopies(form, posId, sources);
    return form.items.map((item) => createReturnRow(item, posId, lostCounts.get(item.product.id)));
  }, [form, posId, sources]);
  const list = useCountList(
    useMemo(() => rows.filter((row) => filterIds?.has(row.product_id) ?? true), [filterIds, rows]),
  );
  const renderRow = useCallback(
    (binding: CountRowBinding<ReturnRow>) => (
      <ReturnCountRow {...binding} fields={fields} readOnly={isClosed} />
    ),
    [fields, isClosed],
  );

  function toggleFilter() {
    const items = fields.listEnteredItems().filter(({ qty }) => qty > 0);
    setFilterIds(filterIds ? null : new Set(items.map((item) => item.product.id)));
  }

  function revealRow(rowId: string) {
    setFilterIds(null);
    selectStand(parseCountKey(rowId).posId);
    list.revealRow(rowId);
  }

  function closeScanner(lastRowId: string | undefined) {
    setIsScanning(false);
    if (lastRowId) revealRow(lastRowId);
  }

  const header = (
    <>
      {isByStand && (
        <ChipRow
          label={t("returns.form.stand")}
          options={stands.map((stand) => ({ value: stand.posId ?? "", label: stand.name }))}
          value={posId ?? ""}
          onChange={(value) => selectStand(value || null)}
          testID="return-stand"
        />
      )}
      <View style={styles.tools}>
        <View style={styles.prefill}>
          {!isClosed && (
            <ReturnPrefillControl
              fields={fields}
              isPrefilled={isPrefilled}
              onChange={setIsPrefilled}
            />
          )}
        </View>
        <RoundButton
          icon="funnel-outline"
          label={filterIds ? t("returns.form.showAll") : t("returns.form.showEntered")}
          variant={filterIds ? "accent" : "sheet"}
          onPress={toggleFilter}
          testID="return-filter"
        />
      </View>
      {form.omitted_count > 0 && (
        <Typography variant="caption">
          {t("returns.form.omitted", { count: form.omitted_count })}
        </Typography>
      )}
    </>
  );

  return (
    <ScreenFrame
      title={standName ? t("returns.form.standTitle", { standName }) : t("returns.form.title")}
      subtitle={`${formatDateRange(form.period_start, form.period_end)} · ${timeLeft ?? t("returns.missed")}`}
      actions={isStarted && <DeleteReturnButton form={form} />}
      footer={
        <ReturnEditorFooter
          form={form}
          fields={fields}
          stands={stands}
          posId={posId}
          onRevealRow={revealRow}
        />
      }
    >
      <CountList
        list={list}
        query={query}
        renderRow={renderRow}
        header={header}
        expectedHeading={t("returns.form.unsold")}
        empty={{
          icon: "search-outline",
          title: t("returns.form.empty.title"),
          message: t("returns.form.empty.message"),
          action: { label: t("returns.form.showAll"), onPress: () => setFilterIds(null) },
        }}
        onScanPress={isClosed ? undefined : () => setIsScanning(true)}
        testID="return"
      />
      {isScanning && (
        <ReturnScanner rows={rows} fields={fields} standName={standName} onClose={closeScanner} />
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  tools: { flexDirection: "row", alignItems: "center", gap: space.sm },
  prefill: { flex: 1 },
}));
