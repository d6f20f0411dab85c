import type { CameraAdapter, TextRecognitionAdapter } from "../../types/adapters/capture";

/** The text of the note at which the stand-in camera points. */
export const NOTE_LINES = [
  "Book the venue Friday 10am",
  "Send invitations #party",
  "明天下午3点 取蛋糕",
  "Buy candles",
];

export function createFakeCamera(): CameraAdapter & { isAllowed: boolean } {
  const camera = {
    isAllowed: true,
    requestPermission: async (): Promise<boolean> => camera.isAllowed,
  };
  return camera;
}

/** Finds `lines` in every image. */
export function createFakeTextRecognition(): TextRecognitionAdapter & { lines: string[] } {
  const textRecognition = {
    lines: NOTE_LINES,
    recognizeLines: async (): Promise<string[]> => textRecognition.lines,
  };
  return textRecognition;
}
