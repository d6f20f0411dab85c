import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { TRANSITION_DURATION_MS } from "../../constants/design/tokens";
import { AnimatedList } from "./AnimatedList";

function LetterList({ letters }) {
  return (
    <AnimatedList
      data={[...letters].map((id) => ({ id }))}
      renderItem={({ item }) => <Text>{item.id}</Text>}
    />
  );
}

function renderChange(previousLetters, letters) {
  jest.useFakeTimers();
  render(<LetterList letters={previousLetters} />);
  screen.rerender(<LetterList letters={letters} />);
}

function queryRenderedRow(letter) {
  return screen.queryByText(letter, { includeHiddenElements: true });
}

test("a removed row stays rendered while it fades out", () => {
  renderChange("ABC", "AC");

  expect(queryRenderedRow("B")).not.toBeNull();
});

test("a removed row is hidden from screen readers at once", () => {
  renderChange("ABC", "AC");

  expect(screen.queryByText("B")).toBeNull();
});

test("a removed row is unmounted after one transition", () => {
  renderChange("ABC", "AC");

  act(() => jest.advanceTimersByTime(TRANSITION_DURATION_MS));

  expect(queryRenderedRow("B")).toBeNull();
});

test("a row that returns while it fades out is rendered once", () => {
  renderChange("ABC", "AC");

  screen.rerender(<LetterList letters="ABC" />);

  expect(screen.getAllByText("B", { includeHiddenElements: true })).toHaveLength(1);
});

test("a change of many rows unmounts the removed ones at once", () => {
  renderChange("ABCDE", "VWXYZ");

  expect(queryRenderedRow("B")).toBeNull();
});
