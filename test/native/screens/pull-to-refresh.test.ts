import { screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { addFullScenario } from "../../support/scenarios.ts";
import {
  advanceTime,
  app,
  backOffice,
  getText,
  getVisibleByType,
  network,
  phone,
} from "../support/harness";

let scenario;

beforeEach(async () => {
  scenario = await addFullScenario(backOffice);
});

const isSpinnerShown = () => getVisibleByType(RefreshControl).props.refreshing;

const renameProduct = ({ complaint }, title) =>
  backOffice.update("products", complaint.product_id, { title });
const renamePointOfSale = ({ pointOfSale }, name) =>
  backOffice.update("points_of_sale", pointOfSale.id, { name });
const addMovement = ({ vendor }, concept) => backOffice.addMovement(vendor, { concept });
const addNews = ({ vendor }, title) => backOffice.addNews(vendor, { title });
const addMessage = ({ complaint }, body) => backOffice.addMessage(complaint, { body });

test.each([
  { route: "/", writeText: renamePointOfSale },
  { route: "/record-day", writeText: renameProduct },
  { route: "/till", writeText: renameProduct },
  { route: "/stock", writeText: renameProduct },
  { route: "/subscribers", writeText: renameProduct },
  { route: "/packing-list", writeText: renameProduct },
  { route: "/order/[id]", record: "order", writeText: renameProduct },
  { route: "/return/[id]", record: "creditedReturn", writeText: renameProduct },
  { route: "/complaint/[id]", record: "complaint", writeText: addMessage },
  { route: "/account", writeText: addMovement },
  { route: "/news", writeText: addNews },
])("a pull on $route shows the back office's change", async ({ route, record, writeText }) => {
  await app.signIn(scenario.vendor, route.replace("[id]", scenario[record]?.id));
  await writeText(scenario, "Late change");
  expect(screen.queryByText(/Late change/)).not.toBeOnTheScreen();

  await phone.pullToRefresh();

  expect(screen.getByText(/Late change/)).toBeOnTheScreen();
});

describe("while no request is answered", () => {
  beforeEach(async () => {
    await app.signIn(scenario.vendor, "/account");
    network.holdRequests();
  });

  test("the spinner of a pull stays until the response", async () => {
    await phone.pullToRefresh();
    expect(isSpinnerShown()).toBe(true);

    await network.restore();

    expect(isSpinnerShown()).toBe(false);
  });

  test("a pull times out and leaves the list, marked as offline", async () => {
    await phone.pullToRefresh();

    await advanceTime(15_000);

    expect(isSpinnerShown()).toBe(false);
    expect(getText("movement-row")).toContain("Bank transfer");
    expect(getText("offline-pill")).toContain("Offline – last updated");
  });

  test("a refetch that the vendor did not ask for shows no spinner", async () => {
    await phone.moveToBackground();

    await phone.moveToForeground();

    expect(isSpinnerShown()).toBe(false);
  });
});
