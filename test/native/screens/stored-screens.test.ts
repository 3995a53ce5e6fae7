import { router } from "expo-router";
import { addFullScenario } from "../../support/scenarios";
import { SCREENS } from "../../support/screens";
import { app, backOffice, getRows, network, settle } from "../support/harness";

/** Opens each screen that needs no tap, and returns the routes that show no data. */
async function findRoutesWithoutData(scenario) {
  const routes = [];
  for (const [route, entry] of Object.entries(SCREENS)) {
    const { testId, getPath = () => route, taps, isSignedOut } = entry;
    if (taps || isSignedOut) continue;
    await settle(() => router.replace(getPath(scenario)));
    if (getRows(testId).length === 0) routes.push(route);
  }
  return routes;
}

test("every visited screen renders from storage while no request is answered", async () => {
  const scenario = await addFullScenario(backOffice);
  await app.signIn(scenario.vendor);
  expect(await findRoutesWithoutData(scenario)).toEqual([]);

  network.holdRequests();
  await app.restart();

  expect(await findRoutesWithoutData(scenario)).toEqual([]);
});
