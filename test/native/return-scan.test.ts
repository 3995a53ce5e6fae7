import { act, renderHook } from "@testing-library/react-native";
import { useReturnScan } from "@/src/hooks/returns/use-return-scan";

jest.mock("@/src/hooks/use-clock", () => ({ useToday: () => "2027-01-08" }));

const COURIER = { id: "courier", barcode: "9771234567003", edition_date: "2027-01-07" };
const GARDEN = { id: "garden", barcode: "036000291452", edition_date: "2027-01-01" };

test("two undos before the next render take back the last two copies", () => {
  const counts = { courier: [{ qty: 4, source: "typed" }] };
  const fields = {
    getProductCounts: (productId) => counts[productId] ?? [],
    replaceFigure: ([row], figure) => (counts[row.id] = figure ? [figure] : []),
  };
  const rows = [COURIER, GARDEN].map((product) => ({
    id: product.id,
    product_id: product.id,
    product,
    cap: 10,
  }));
  const { result } = renderHook(() => useReturnScan(rows, fields));
  act(() => void result.current.countCopy(COURIER.barcode));
  act(() => void result.current.countCopy(GARDEN.barcode));

  act(() => {
    result.current.undoLastCopy();
    result.current.undoLastCopy();
  });

  expect(counts).toEqual({ courier: [{ qty: 4, source: "typed" }], garden: [] });
});
