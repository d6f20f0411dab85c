import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from "expo-speech-recognition";
import { Platform } from "react-native";
import { joinTranscripts } from "../lib/capture/joinTranscripts";
import type { Language } from "../locales/types";
import type { SpeechAdapter, SpeechOutcome, SpeechRequest } from "../types/adapters/capture";
import { getOnDeviceRecognitionModule } from "./onDeviceRecognition";

/** Before Android 13, the on-device flag is a hint that the recognizer may ignore. */
const MIN_ANDROID_API_LEVEL = 33;

/** In order of preference. Android names Mandarin `cmn-Hans-CN`. */
const LOCALES_BY_LANGUAGE: Record<Language, string[]> = {
  en: ["en-US", "en-GB", "en-AU", "en-CA", "en-IN", "en-IE", "en-NZ", "en-SG"],
  "zh-CN": ["zh-CN", "cmn-Hans-CN"],
};

const OUTCOME_BY_ERROR: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechOutcome>> = {
  "not-allowed": "denied",
  "service-not-allowed": "unavailable",
  "language-not-supported": "unavailable",
  network: "unavailable",
  "no-speech": "ended",
  "speech-timeout": "ended",
};

/** Without a model for the locale, iOS ignores the on-device flag and uploads the audio. */
async function findOnDeviceLocale(language: Language): Promise<string | undefined> {
  const locales = LOCALES_BY_LANGUAGE[language];
  if (Platform.OS === "ios") {
    for (const locale of locales) {
      if (await getOnDeviceRecognitionModule().hasSpeechModel(locale)) return locale;
    }
    return undefined;
  }
  if (Number(Platform.Version) < MIN_ANDROID_API_LEVEL) return undefined;
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return locales.find((locale) => installedLocales.includes(locale));
}

function recordSpeech(locale: string, { signal, onStart, onTranscript }: SpeechRequest) {
  return new Promise<SpeechOutcome>((resolve) => {
    // Events have no session id. Those of an aborted recording can arrive before this one starts.
    let hasStarted = false;
    let finalTranscript = "";

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener("start", () => {
        hasStarted = true;
        onStart();
      }),
      ExpoSpeechRecognitionModule.addListener("result", ({ results: [result], isFinal }) => {
        if (!hasStarted || !result) return;
        const transcript = joinTranscripts(finalTranscript, result.transcript);
        if (isFinal) finalTranscript = transcript;
        onTranscript(transcript);
      }),
      ExpoSpeechRecognitionModule.addListener("error", ({ error }) => {
        if (error !== "aborted") stopRecording(OUTCOME_BY_ERROR[error] ?? "interrupted");
      }),
      ExpoSpeechRecognitionModule.addListener("end", () => {
        if (hasStarted) stopRecording("ended");
      }),
    ];

    function stopRecording(outcome: SpeechOutcome) {
      for (const subscription of subscriptions) subscription.remove();
      signal.removeEventListener("abort", abortRecording);
      ExpoSpeechRecognitionModule.abort();
      resolve(outcome);
    }

    function abortRecording() {
      stopRecording("ended");
    }

    signal.addEventListener("abort", abortRecording);
    ExpoSpeechRecognitionModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      continuous: true,
      maxAlternatives: 1,
    });
  });
}

export const speechAdapter: SpeechAdapter = {
  async recognizeSpeech(request) {
    // The query rejects on an Android phone that has no recognition service.
    const locale = await findOnDeviceLocale(request.language).catch(() => undefined);
    if (!locale) return "unavailable";
    // iOS's separate speech permission is for its servers, so it is never requested.
    const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
    if (!granted) return "denied";
    return request.signal.aborted ? "ended" : recordSpeech(locale, request);
  },
};
