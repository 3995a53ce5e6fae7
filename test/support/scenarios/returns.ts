/** Gives `vendor` 10 delivered copies of a product at 2.50, and an open form that lists it. */
export async function addReturnableDelivery(backOffice, vendor, formColumns = {}) {
  const pointOfSale = await backOffice.addPointOfSale(vendor);
  const product = await backOffice.addProduct(vendor);
  const order = await backOffice.addOrder(pointOfSale, [{ product_id: product.id, qty: 10 }]);
  const form = await backOffice.addReturnForm(vendor, [product], formColumns);
  return { pointOfSale, product, order, form };
}

export async function signInWithReturnableDelivery(server, formColumns = {}) {
  const { vendor, client } = await server.signInNewVendor();
  return {
    vendor,
    client,
    ...(await addReturnableDelivery(server.backOffice, vendor, formColumns)),
  };
}

export function createReturnInput(form, product, qty, { submit = true } = {}) {
  return { form_id: form.id, lines: [{ product_id: product.id, qty }], submit };
}

/** Adds a second stand, which received `qty` copies of the product. */
export async function addSecondStand(backOffice, { vendor, product }, qty, lineColumns = {}) {
  const pointOfSale = await backOffice.addPointOfSale(vendor, { name: "Zoo Gate" });
  await backOffice.addOrder(pointOfSale, [{ product_id: product.id, qty, ...lineColumns }]);
  return pointOfSale;
}

/** Submits a return of the product by SQL, and checks it with another count and a note. */
export async function addCheckedReturn(
  backOffice,
  { vendor, form, product },
  { submitted, counted },
) {
  const { id } = await backOffice.insert("returns", {
    vendor_id: vendor.id,
    form_id: form.id,
    lines: [{ product_id: product.id, qty: submitted }],
    state: "submitted",
  });
  return backOffice.update("returns", id, {
    lines: [{ product_id: product.id, qty: counted }],
    state: "checked",
    check_note: "Bundle was open",
  });
}
