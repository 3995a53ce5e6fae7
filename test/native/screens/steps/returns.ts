import { screen } from "@testing-library/react-native";
import { addReturnableDelivery } from "../../../support/scenarios";
import { backOffice, press } from "../../support/harness";

/** Adds a vendor with 10 delivered copies of "Morning Courier" on an open form. */
export async function addVendorWithDelivery() {
  const vendor = await backOffice.addVendor();
  const delivery = await addReturnableDelivery(backOffice, vendor);
  return {
    ...delivery,
    vendor,
    formPath: `/return-form/${delivery.form.id}`,
    readReturns: () => backOffice.query("SELECT * FROM returns WHERE vendor_id = $1", [vendor.id]),
  };
}

export function getQuantityInput(edition = 1) {
  return screen.getByLabelText(`Copies to return: Morning Courier, No. ${edition}`);
}

export async function submitReturn() {
  await press("return-submit");
  await press("confirm-accept");
}
