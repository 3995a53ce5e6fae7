import { screen } from "@testing-library/react-native";
import { getTestDate } from "../../../support/back-office";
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

/** Extends the form with editions 2 and up, each a day older and delivered in 5 copies. */
export async function addOlderEditions({ product, pointOfSale, form }, editionCount) {
  const { distributor_id, barcode, title, description, price, kind, orderable } = product;
  const sharedColumns = { distributor_id, barcode, title, description, price, kind, orderable };
  const editions = await backOffice.insertMany(
    "products",
    Array.from({ length: editionCount }, (_, index) => ({
      ...sharedColumns,
      edition: index + 2,
      edition_date: getTestDate(-index - 1),
    })),
  );
  const productIds = editions.map((edition) => edition.id);
  const lines = productIds.map((productId) => ({ product_id: productId, qty: 5 }));
  await backOffice.addOrder(pointOfSale, lines, { origin: "allocation" });
  await backOffice.update("return_forms", form.id, { product_ids: [product.id, ...productIds] });
  return editions;
}

export function getQuantityInput(edition = 1) {
  return screen.getByLabelText(`Copies counted: Morning Courier, No. ${edition}`);
}

export async function submitReturn() {
  await press("return-submit");
  await press("confirm-accept");
}
