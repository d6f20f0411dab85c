import TextRecognition from "@react-native-ml-kit/text-recognition";
import { requireNativeModule } from "expo";
import { Platform } from "react-native";
import { textRecognitionAdapter } from "./textRecognition";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

const IMAGE_URI = "file:///cache/photo.jpg";

function mockEngines() {
  const blocks = [{ lines: [{ text: "买牛奶" }] }, { lines: [{ text: "Call Sam" }] }];
  const engines = {
    ios: jest.fn().mockResolvedValue(["买牛奶", "Call Sam"]),
    android: jest.fn().mockResolvedValue({ blocks }),
  };
  requireNativeModule.mockReturnValue({ recognizeTextLines: engines.ios });
  TextRecognition.recognize = engines.android;
  return engines;
}

test("calls only the platform's engine, with its Chinese model", async () => {
  const engines = mockEngines();

  await textRecognitionAdapter.recognizeLines(IMAGE_URI);

  expect({ vision: engines.ios.mock.calls, mlKit: engines.android.mock.calls }).toEqual(
    Platform.select({
      ios: { vision: [[IMAGE_URI, ["zh-Hans", "zh-Hant", "en-US"]]], mlKit: [] },
      android: { vision: [], mlKit: [[IMAGE_URI, "Chinese"]] },
    }),
  );
});

test("returns the text line by line", async () => {
  mockEngines();

  expect(await textRecognitionAdapter.recognizeLines(IMAGE_URI)).toEqual(["买牛奶", "Call Sam"]);
});

test("rejects when the engine cannot read the image", async () => {
  mockEngines()[Platform.OS].mockRejectedValue(new Error("Invalid image"));

  await expect(textRecognitionAdapter.recognizeLines(IMAGE_URI)).rejects.toThrow("Invalid image");
});
