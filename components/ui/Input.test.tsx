import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { ColorSchemeContext } from "../../contexts/ThemeContext";
import { Input } from "./Input";

function TitleInput({ scheme = "light", defaultValue = "Pay" }) {
  return (
    <ColorSchemeContext value={scheme}>
      <Input label="Title" defaultValue={defaultValue} />
    </ColorSchemeContext>
  );
}

function renderEditedInput(defaultValue) {
  render(<TitleInput defaultValue={defaultValue} />);
  fireEvent.changeText(screen.getByLabelText("Title"), "Pay rent");
}

function getDefaultValue() {
  return screen.getByLabelText("Title").props.defaultValue;
}

test("typing leaves defaultValue unchanged", () => {
  renderEditedInput("Pay");

  expect(getDefaultValue()).toBe("Pay");
});

test("a color scheme change keeps the typed text", () => {
  renderEditedInput("Pay");

  screen.rerender(<TitleInput scheme="dark" />);

  expect(getDefaultValue()).toBe("Pay rent");
});

test("a font scale change keeps the typed text", () => {
  renderEditedInput("Pay");

  act(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1.3 } }));

  expect(getDefaultValue()).toBe("Pay rent");
});

test("a color scheme change keeps a defaultValue that is newer than the typed text", () => {
  renderEditedInput("Pay");
  screen.rerender(<TitleInput defaultValue="Buy milk" />);

  screen.rerender(<TitleInput defaultValue="Buy milk" scheme="dark" />);

  expect(getDefaultValue()).toBe("Buy milk");
});

test("a color scheme change leaves an empty defaultValue empty", () => {
  renderEditedInput("");

  screen.rerender(<TitleInput defaultValue="" scheme="dark" />);

  expect(getDefaultValue()).toBe("");
});
