import { emailSchema } from "@dawnstand/contract";
import { expect, test } from "vitest";

test.each([
  "o'neil+kiosk@mail.example.com",
  "smith&sons@example.com",
  "josé@example.com",
  "ana@peña.example",
  "ivan@example.xn--p1ai",
])("%s is a valid address", (address) => {
  expect(emailSchema.parse(address)).toBe(address);
});

test.each([
  "kiosk@example",
  "kiosk@example..com",
  "kiosk.@example.com",
  ".kiosk@example.com",
  "my kiosk@example.com",
  "kiosk@example,com",
  "<kiosk@example.com>",
])("%s is an invalid address", (address) => {
  expect(emailSchema.safeParse(address).error?.issues).toMatchObject([
    { message: "invalid_email" },
  ]);
});
