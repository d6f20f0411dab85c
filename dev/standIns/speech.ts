import type { Language } from "../../locales/types";
import type { SpeechAdapter, SpeechOutcome } from "../../types/adapters/capture";

const WORD_INTERVAL_MS = 300;

interface FakeSpeech extends SpeechAdapter {
  /** What the user says. A recording reports one more item after each interval. */
  wordsByLanguage: Record<Language, string[]>;
  /** If set, a recording ends with this outcome before it starts. */
  refusal: SpeechOutcome | null;
  /** Ends the running recording. Null while there is none. */
  endRecording: ((outcome: SpeechOutcome) => void) | null;
}

export function createFakeSpeech(): FakeSpeech {
  const speech: FakeSpeech = {
    wordsByLanguage: {
      en: ["Call", " the dentist", " tomorrow", " at 3pm"],
      "zh-CN": ["明天", "下午三点", "给牙医", "打电话"],
    },
    refusal: null,
    endRecording: null,
    async recognizeSpeech({ language, signal, onStart, onTranscript }) {
      if (speech.refusal) return speech.refusal;
      onStart();
      const words = speech.wordsByLanguage[language];
      const timeoutIds = words.map((_, index) =>
        setTimeout(
          () => onTranscript(words.slice(0, index + 1).join("")),
          (index + 1) * WORD_INTERVAL_MS,
        ),
      );
      return new Promise((resolve) => {
        function endRecording(outcome: SpeechOutcome) {
          timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
          speech.endRecording = null;
          resolve(outcome);
        }
        speech.endRecording = endRecording;
        signal.addEventListener("abort", () => endRecording("ended"));
      });
    },
  };
  return speech;
}
