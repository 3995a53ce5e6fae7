import { version } from "uuid";
import { createUuid } from "@/src/device/uuid";

test("creates distinct version 4 UUIDs without a crypto global", () => {
  expect(globalThis.crypto).toBeUndefined();

  expect(version(createUuid())).toBe(4);
  expect(createUuid()).not.toBe(createUuid());
});
