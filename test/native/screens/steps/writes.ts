import { screen } from "@testing-library/react-native";
import { network } from "../../support/harness";

/** The server handles the request of `sendWrite`, which stays unconfirmed until `network.restore`. */
export async function loseResponse(path: string, sendWrite: () => Promise<unknown>) {
  network.dropResponses(path);
  network.cutApi("/idempotency-keys");
  await sendWrite();
  expect(screen.getByTestId("save-failure")).toHaveTextContent(/^Not confirmed yet/);
}
