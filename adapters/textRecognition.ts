import TextRecognition, { TextRecognitionScript } from "@react-native-ml-kit/text-recognition";
import { Platform } from "react-native";
import type { TextRecognitionAdapter } from "../types/adapters/capture";
import { getOnDeviceRecognitionModule } from "./onDeviceRecognition";

/** Apple Vision selects its model by the first language. The Chinese model also reads English. */
const VISION_LANGUAGES = ["zh-Hans", "zh-Hant", "en-US"];

/** ML Kit is not linked on iOS, where its usage metrics cannot be turned off. */
export const textRecognitionAdapter: TextRecognitionAdapter = {
  async recognizeLines(imageUri) {
    if (Platform.OS === "ios") {
      return getOnDeviceRecognitionModule().recognizeTextLines(imageUri, VISION_LANGUAGES);
    }
    const { blocks } = await TextRecognition.recognize(imageUri, TextRecognitionScript.CHINESE);
    return blocks.flatMap((block) => block.lines.map((line) => line.text));
  },
};
