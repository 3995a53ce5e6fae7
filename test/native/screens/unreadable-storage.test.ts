import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { addStand } from "../../support/scenarios.ts";
import { allowConsoleError, app, backOffice, press } from "../support/harness";

const readStoredItem = AsyncStorage.getItem.getMockImplementation();
const restoreReads = () => AsyncStorage.getItem.mockImplementation(readStoredItem);

beforeEach(async () => {
  allowConsoleError(/Failed to read a stored value/);
  const { vendor } = await addStand(backOffice);
  const draftsKey = `input/${vendor.id}/drafts`;
  await AsyncStorage.setItem(draftsKey, "[]");
  AsyncStorage.getItem.mockImplementation(async (key) => {
    const text = await readStoredItem(key);
    if (key === draftsKey && text !== null) throw new Error("disk I/O error");
    return text;
  });
  await app.signIn(vendor);
});

afterEach(() => void restoreReads());

test("Retry opens the app once storage can be read", async () => {
  await press(screen.getByRole("button", { name: "Retry" }));
  expect(screen.getByText("Your saved work didn’t open")).toBeOnTheScreen();

  restoreReads();
  await press(screen.getByRole("button", { name: "Retry" }));

  expect(screen.getByText("Station Square")).toBeOnTheScreen();
});

test("the app opens without the unreadable value once the vendor confirms", async () => {
  await press(screen.getByRole("button", { name: "Open without it" }));
  await press("confirm-accept");

  expect(screen.getByText("Station Square")).toBeOnTheScreen();
});
