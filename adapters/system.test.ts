import { Appearance, Share } from "react-native";
import { systemAdapter } from "./system";

test.each([
  ["system", "unspecified"],
  ["dark", "dark"],
])("sets the color scheme %s as %s", (scheme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

  systemAdapter.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test("shares text as a message", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await systemAdapter.shareText("Report");

  expect(share).toHaveBeenCalledWith({ message: "Report" });
});
