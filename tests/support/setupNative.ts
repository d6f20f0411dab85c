import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// Jest has no layout, and FlashList renders only the rows that fit.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const createLayout = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: createLayout(1600),
    measureFirstChildLayout: createLayout(1600),
    measureItemLayout: createLayout(80),
  };
});
