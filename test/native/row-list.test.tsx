import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { RowList } from "@/src/components/ui/RowList";

jest.useFakeTimers();

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 328, height: 76 } } };

const createList = (items) => (
  <RowList items={items} renderItem={({ item }) => <Text>{item}</Text>} />
);

test("a layout event that arrives after its row was removed is ignored", () => {
  render(createList(["first", "second"]));
  const secondCell = screen.UNSAFE_root.find(
    ({ type, props }) => type === "View" && props.index === 1,
  );
  const { onLayout } = secondCell.props;

  screen.rerender(createList(["first"]));

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});
