import { getReturnReference } from "@dawnstand/contract";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useGetReturnQuery } from "@/src/api/returns";
import { ReturnAction } from "@/src/components/returns/ReturnAction";
import { ReturnContents } from "@/src/components/returns/ReturnContents";
import { ReturnStateTag } from "@/src/components/returns/ReturnStateTag";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useImmediateRefetch } from "@/src/hooks/requests/use-immediate-refetch";
import { useMarkCheckRead } from "@/src/hooks/returns/use-mark-check-read";

export default function ReturnScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetReturnQuery(id);
  useImmediateRefetch(query);
  const vendorReturn = query.currentData;
  useMarkCheckRead(vendorReturn);

  return (
    <ScreenFrame
      title={t("returns.detail.title")}
      subtitle={t("returns.detail.reference", { reference: getReturnReference(id) })}
      actions={
        vendorReturn && (
          <ReturnStateTag
            state={vendorReturn.state}
            deadline={vendorReturn.form.deadline}
            testID="return-state"
          />
        )
      }
      footer={vendorReturn && <ReturnAction vendorReturn={vendorReturn} />}
    >
      <ReturnContents query={query} />
    </ScreenFrame>
  );
}
