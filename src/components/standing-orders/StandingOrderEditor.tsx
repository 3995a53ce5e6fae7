import { addDays, type StandingOrder } from "@dawnstand/contract";
import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ConflictSheet } from "@/src/components/requests/ConflictSheet";
import { QueryOfflinePill } from "@/src/components/requests/QueryOfflinePill";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { LeaveSheet } from "@/src/components/ui/LeaveSheet";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { QuantityStepper } from "@/src/components/ui/QuantityStepper";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { ScrollBody } from "@/src/components/ui/ScrollBody";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useStandingOrderEdit } from "@/src/hooks/standing-orders/use-standing-order-edit";
import { useToday } from "@/src/hooks/use-clock";
import { useLeaveGuard } from "@/src/hooks/use-leave-guard";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { QueryState } from "@/src/utils/requests/query-state";
import { describeQuantityKey } from "@/src/utils/standing-orders/describe-plan";
import {
  findConfirmedQuantities,
  getQuantity,
  listQuantityKeys,
  setQuantity,
  type QuantityKey,
} from "@/src/utils/standing-orders/plan-fields";
import type { TypedText } from "@/src/utils/ui/typed-quantity";
import { PlanDates } from "./PlanDates";
import { StandingOrderStatus } from "./StandingOrderStatus";

type Props = { order: StandingOrder; query: QueryState };

export function StandingOrderEditor({ order, query }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { pointsOfSale } = useSelectedPointOfSale();
  const confirmedQuantities = findConfirmedQuantities(order, addDays(useToday(), 1));
  const { plan, isChanged, changePlan, sendRequest, write } = useStandingOrderEdit(
    order,
    leaveEditor,
  );
  const [typedTexts, setTypedTexts] = useState<Partial<Record<QuantityKey, TypedText>>>({});
  const hasInvalidText = Object.values(typedTexts).some((typedText) => typedText?.error);
  const { leavePrompt, allowLeave } = useLeaveGuard(isChanged || hasInvalidText);

  function leaveEditor() {
    // The vendor may have left the screen during a slow request.
    if (!navigation.isFocused()) return;
    allowLeave();
    router.dismissTo("/standing-orders");
  }

  const footer = (
    <>
      <SaveFailureNotice error={write.failure} onRetry={hasInvalidText ? undefined : sendRequest} />
      <PillButton
        label={t("standingOrders.request")}
        isBusy={write.isSaving}
        disabled={!isChanged || hasInvalidText}
        disabledReason={write.isOffline ? t("common.needsConnection") : null}
        onPress={sendRequest}
        testID="standing-order-request"
      />
    </>
  );

  return (
    <ScreenFrame
      title={order.product.title}
      subtitle={pointsOfSale.find(({ id }) => id === order.pos_id)?.name}
      footer={footer}
    >
      <QueryOfflinePill query={query} />
      <ScrollBody>
        <StandingOrderStatus order={order} />
        <RowGroup title={t("standingOrders.copies")}>
          {listQuantityKeys(order).map((key) => (
            <MenuRow
              key={key}
              title={describeQuantityKey(t, key)}
              subtitle={t(confirmedQuantities ? "standingOrders.inForce" : "standingOrders.usual", {
                copies: getQuantity(confirmedQuantities ?? order.usual_quantities, key),
              })}
              trailing={
                <View style={styles.stepper}>
                  <QuantityStepper
                    label={describeQuantityKey(t, key)}
                    value={getQuantity(plan.quantities, key)}
                    onChange={(qty) => changePlan((current) => setQuantity(current, key, qty))}
                    typedText={typedTexts[key]}
                    onTypedTextChange={(text) =>
                      setTypedTexts((texts) => ({ ...texts, [key]: text }))
                    }
                    recyclingKey={key}
                    testID={`standing-order-${key}`}
                  />
                </View>
              }
            />
          ))}
        </RowGroup>
        <PlanDates
          plan={plan}
          onChange={(fields) => changePlan((current) => ({ ...current, ...fields }))}
        />
      </ScrollBody>
      {write.conflictPrompt && <ConflictSheet {...write.conflictPrompt} />}
      <LeaveSheet {...leavePrompt} />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(() => ({ stepper: { maxWidth: "55%" } }));
