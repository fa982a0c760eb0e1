import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { PagedList } from "./PagedList";

function buildList(ids: string[]) {
  return (
    <PagedList
      items={ids.map((id) => ({ id }))}
      query={{} as any}
      renderRow={({ id }) => <Text>{id}</Text>}
      emptyState={<Text>Empty</Text>}
    />
  );
}

test("a layout event that arrives after its row was removed is ignored", async () => {
  render(buildList(["first", "second"]));
  let cell = await screen.findByText("second");
  while (!cell.props.onLayout) cell = cell.parent!;
  const reportLayout = cell.props.onLayout;

  screen.rerender(buildList(["first"]));

  expect(() => reportLayout({ nativeEvent: { layout: { width: 400, height: 80 } } })).not.toThrow();
});
