import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { usePlatform } from "../../contexts/PlatformContext";
import { joinTranscripts } from "../../lib/capture/joinTranscripts";
import type { Language } from "../../locales/types";
import type { SpeechOutcome } from "../../types/adapters/capture";
import { useAppStateListener } from "../useAppStateListener";

type DictationStatus = "starting" | "listening" | SpeechOutcome;

/** Records from the moment that it mounts. The text of every recording is kept. */
export function useDictation(initialLanguage: Language) {
  const { speech } = usePlatform().adapters;
  const [language, setLanguage] = useState(initialLanguage);
  const [status, setStatus] = useState<DictationStatus>("starting");
  const [transcripts, setTranscripts] = useState({ previous: "", current: "" });
  const text = joinTranscripts(transcripts.previous, transcripts.current);
  const isRecording = status === "starting" || status === "listening";
  // A notification can open another screen, which hides the sheet and leaves it mounted.
  const isFocused = useIsFocused();
  if (isRecording && !isFocused) setStatus("interrupted");

  useEffect(() => {
    if (!isRecording) return;
    const controller = new AbortController();
    void speech
      .recognizeSpeech({
        language,
        signal: controller.signal,
        onStart: () => setStatus("listening"),
        onTranscript: (current) => setTranscripts(({ previous }) => ({ previous, current })),
      })
      .catch((): SpeechOutcome => "interrupted")
      .then((outcome) => {
        if (!controller.signal.aborted) setStatus(outcome);
      });
    return () => controller.abort();
  }, [speech, language, isRecording]);

  // Android also reports `background` during its permission prompt, which precedes `listening`.
  useAppStateListener((appState) => {
    if (appState === "background" && status === "listening") setStatus("interrupted");
  });

  function startRecording(nextLanguage = language) {
    setTranscripts({ previous: text, current: "" });
    setLanguage(nextLanguage);
    setStatus("starting");
  }

  return {
    language,
    status,
    text,
    isRecording,
    startRecording,
    stopRecording: () => setStatus("ended"),
  };
}

export type Dictation = ReturnType<typeof useDictation>;
