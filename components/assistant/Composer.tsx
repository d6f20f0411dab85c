import ArrowUp from "lucide-react-native/icons/arrow-up";
import CircleStop from "lucide-react-native/icons/circle-stop";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_QUESTION_LENGTH } from "../../constants/assistant";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import type { QuestionDraft } from "../../hooks/assistant/useQuestionDraft";
import { countCharacters } from "../../lib/text";
import { FieldError } from "../ui/FieldError";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { TextField } from "../ui/TextField";

interface ComposerProps {
  draft: QuestionDraft;
  isReplying: boolean;
  onSend: (text: string) => void;
  onStop: () => void;
}

function QuestionField({ draft }: { draft: QuestionDraft }) {
  const { t } = useTranslation();
  const { inputRef, inputKey, text, setText } = draft;
  const [initialText] = useState(text);
  return (
    <TextField
      ref={inputRef}
      label={t("assistant.composer.label")}
      isLabelHidden
      placeholder={t("assistant.composer.placeholder")}
      defaultValue={initialText}
      autoFocus={inputKey > 0 && initialText !== ""}
      multiline
      onChangeText={setText}
      style={styles.input}
    />
  );
}

export function Composer({ draft, isReplying, onSend, onStop }: ComposerProps) {
  const { t } = useTranslation();
  const { inputRef, inputKey, text, replaceText } = draft;
  const question = text.trim();
  const isTooLong = countCharacters(question) > MAX_QUESTION_LENGTH;

  function sendQuestion() {
    inputRef.current?.blur();
    replaceText("");
    onSend(question);
  }

  return (
    <View style={styles.composer}>
      <FieldError message={isTooLong ? t("assistant.errors.questionTooLong") : undefined} />
      <View style={styles.row}>
        <View style={layout.fill}>
          <QuestionField key={inputKey} draft={draft} />
        </View>
        {isReplying ? (
          <IconButton
            variant="filled"
            icon={CircleStop}
            label={t("assistant.composer.stop")}
            onPress={onStop}
          />
        ) : (
          <IconButton
            variant="filled"
            icon={ArrowUp}
            label={t("assistant.composer.send")}
            isDisabled={question === "" || isTooLong}
            onPress={sendQuestion}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  input: { maxHeight: 134, paddingVertical: SPACING.md },
});
