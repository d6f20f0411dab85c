import { requireNativeModule } from "expo";

/** Implemented in `modules/on-device-recognition`, for iOS only. */
interface OnDeviceRecognitionModule {
  hasSpeechModel(localeIdentifier: string): Promise<boolean>;
  recognizeTextLines(imageUri: string, languages: string[]): Promise<string[]>;
}

export function getOnDeviceRecognitionModule() {
  return requireNativeModule<OnDeviceRecognitionModule>("OnDeviceRecognition");
}
