import MicOff from "lucide-react-native/icons/mic-off";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { usePlatform } from "../../contexts/PlatformContext";
import { useDictation, type Dictation } from "../../hooks/capture/useDictation";
import { useAccountQuery } from "../../hooks/useAccountQuery";
import { useRunAction } from "../../hooks/useRunAction";
import { matchLanguage } from "../../locales/i18n";
import { LANGUAGES, type Language } from "../../locales/types";
import { getSpeechLanguage, setSpeechLanguage } from "../../services/capture/speechLanguage";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Sheet } from "../ui/Sheet";
import { StateMessage } from "../ui/StateMessage";
import { RecordingControl, Transcript } from "./VoiceRecording";

interface VoiceSheetProps {
  /** Receives what was said, however the sheet is closed, unless the user cancels. */
  onText: (text: string) => void;
  onClose: () => void;
}

/** Listens while it is mounted, in the language that the account dictated in last. */
export function VoiceSheet(props: VoiceSheetProps) {
  const { i18n } = useTranslation();
  const languageQuery = useAccountQuery(["capture", "speechLanguage"], getSpeechLanguage);
  if (!languageQuery.isFetched) return null;
  return (
    <DictationSheet
      initialLanguage={languageQuery.data ?? matchLanguage([i18n.language])}
      {...props}
    />
  );
}

function VoiceProblemMessage({ status }: { status: "denied" | "unavailable" }) {
  const { t } = useTranslation();
  const message =
    status === "denied"
      ? t("capture.voice.denied.message")
      : t(`capture.voice.unavailable.${Platform.OS === "ios" ? "ios" : "android"}`);
  return (
    <StateMessage icon={MicOff} title={t(`capture.voice.${status}.title`)} message={message} />
  );
}

function VoiceProblemButtons({ dictation }: { dictation: Dictation }) {
  const { t } = useTranslation();
  const { system } = usePlatform().adapters;
  const isDenied = dictation.status === "denied";
  return (
    <>
      <Button
        variant={isDenied ? "secondary" : "primary"}
        label={t("common.retry")}
        onPress={() => dictation.startRecording()}
        style={layout.grow}
      />
      {isDenied && (
        <Button
          label={t("common.openSettings")}
          onPress={() => system.openSettings()}
          style={layout.grow}
        />
      )}
    </>
  );
}

function DictationSheet({
  initialLanguage,
  onText,
  onClose,
}: VoiceSheetProps & { initialLanguage: Language }) {
  const { t } = useTranslation();
  const { runAction } = useRunAction();
  const dictation = useDictation(initialLanguage);
  const { status, text } = dictation;
  const hasProblem = status === "denied" || status === "unavailable";
  const isTranscriptShown = text !== "" || !hasProblem;

  function changeLanguage(language: Language) {
    dictation.startRecording(language);
    void runAction((context) => setSpeechLanguage(context, language));
  }

  function submitText() {
    onClose();
    if (text) onText(text);
  }

  return (
    <Sheet
      title={t("capture.voice.title")}
      subtitle={t("capture.voice.privacy")}
      onClose={submitText}
      header={
        <SegmentedControl
          options={LANGUAGES.map((value) => ({
            value,
            label: t(`capture.voice.languages.${value}`),
          }))}
          selectedValue={dictation.language}
          onSelect={changeLanguage}
        />
      }
      footer={
        <>
          <Button
            variant="secondary"
            label={t("common.cancel")}
            onPress={onClose}
            style={layout.grow}
          />
          {hasProblem && <VoiceProblemButtons dictation={dictation} />}
          {isTranscriptShown && (
            <Button
              label={t("capture.voice.confirm")}
              isDisabled={!text}
              onPress={submitText}
              style={layout.grow}
            />
          )}
        </>
      }
    >
      {isTranscriptShown && <Transcript dictation={dictation} />}
      {hasProblem ? (
        <VoiceProblemMessage status={status} />
      ) : (
        <RecordingControl dictation={dictation} />
      )}
    </Sheet>
  );
}
