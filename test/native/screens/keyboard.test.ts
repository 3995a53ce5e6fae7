import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { addReturnableDelivery } from "../../support/scenarios.ts";
import { app, backOffice, getText, phone, press, settle, typeText } from "../support/harness";

const pressReturnKey = (testId: string) =>
  settle(() => fireEvent(screen.getByTestId(testId), "submitEditing"));

test("the return key requests the sign-in code", async () => {
  const vendor = await backOffice.addVendor();
  await app.launch();
  await typeText("sign-in-email", vendor.auth_subject);

  await pressReturnKey("sign-in-email");

  expect(screen.getByTestId("sign-in-code")).toBeOnTheScreen();
});

describe("on the point of sale form", () => {
  beforeEach(async () => app.signIn(await backOffice.addVendor(), "/points-of-sale/new"));

  test("the return key moves to the next field", async () => {
    await pressReturnKey("pos-name");

    expect(TextInput.prototype.focus.mock.contexts.at(-1).props.testID).toBe("pos-address");
  });

  test("the phone and the e-mail fields have their own keypads", () => {
    expect(screen.getByTestId("pos-phone")).toHaveProp("inputMode", "tel");
    expect(screen.getByTestId("pos-email")).toHaveProp("inputMode", "email");
  });
});

describe("on the return form", () => {
  beforeEach(async () => {
    const vendor = await backOffice.addVendor();
    const { form } = await addReturnableDelivery(backOffice, vendor);
    await app.signIn(vendor, `/return-form/${form.id}`);
    await phone.openKeyboard();
    await typeText(screen.getByLabelText("Copies counted: Morning Courier, No. 1"), "4");
  });

  test("only the buttons stay above the keyboard", () => {
    expect(screen.queryByTestId("return-totals")).not.toBeOnTheScreen();
    expect(screen.getByTestId("return-submit")).toBeEnabled();
  });

  test("saving closes the keyboard and shows the totals", async () => {
    await press("return-save-draft");

    expect(getText("return-totals")).toContain("€10.00");
  });
});
