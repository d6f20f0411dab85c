import type { Ref } from "react";
import type { Language } from "../../locales/types";
import type { PickedFile } from "./files";

/** `unavailable` means that the device has no on-device model for the language. */
export type SpeechOutcome = "ended" | "interrupted" | "denied" | "unavailable";

export interface SpeechRequest {
  language: Language;
  /** Stops the recording. No callback runs afterwards. */
  signal: AbortSignal;
  onStart: () => void;
  /** Receives all that was recognized so far, each time that it changes. */
  onTranscript: (transcript: string) => void;
}

export interface SpeechAdapter {
  /** Asks for the microphone, and recognizes speech on the device until the recording ends. */
  recognizeSpeech(request: SpeechRequest): Promise<SpeechOutcome>;
}

export interface CameraAdapter {
  /** Asks the user if they have not decided yet, and returns whether the camera is allowed. */
  requestPermission(): Promise<boolean>;
}

export interface TextRecognitionAdapter {
  /** Returns the Chinese and Latin text of an image file, recognized on the device. */
  recognizeLines(imageUri: string): Promise<string[]>;
}

export interface CameraPreviewHandle {
  takePhoto(): Promise<PickedFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  isTorchOn: boolean;
  /** `takePhoto` fails before this is called. */
  onReady: () => void;
  onError: () => void;
}
