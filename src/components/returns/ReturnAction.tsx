import type { VendorReturn } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { createPackingSlipRequest } from "@/src/api/file-requests";
import { DownloadButton } from "@/src/components/files/DownloadButton";
import { PillButton } from "@/src/components/ui/PillButton";

type Props = { vendorReturn: VendorReturn };

export function ReturnAction({ vendorReturn: { id, form_id, state } }: Props) {
  const { t } = useTranslation();
  if (state === "draft") {
    return (
      <PillButton
        label={t("returns.detail.edit")}
        onPress={() => router.replace(`/return-form/${form_id}`)}
        testID="return-edit"
      />
    );
  }
  return (
    <>
      <DownloadButton
        label={t("returns.packingSlip.title")}
        request={createPackingSlipRequest(t, id)}
        testID="return-packing-slip"
      />
      <PillButton
        label={t("returns.check.query")}
        variant="text"
        icon="chatbubbles-outline"
        isCompact
        onPress={() => router.navigate(`/return-query/${id}`)}
        testID="return-query"
      />
    </>
  );
}
