import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useConfirmDiscard } from "../../hooks/editor/useConfirmDiscard";
import { useNoteInput } from "../../hooks/editor/useNoteInput";
import { useRunAction } from "../../hooks/useRunAction";
import { getErrorMessage } from "../../lib/getErrorMessage";
import type { LogEntry } from "../../services/editor/activity";
import { addLogEntry, deleteLogEntry, updateLogEntry } from "../../services/editor/logEntries";
import { LOG_ENTRY_TYPES } from "../../types/notes";
import { NoteSuggestions } from "../editor/NoteSuggestions";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { layout } from "../ui/layout";
import { Sheet } from "../ui/Sheet";
import { TextField } from "../ui/TextField";
import { LOG_ENTRY_STYLES } from "./logEntryStyles";

const NEW_ENTRY: Pick<LogEntry, "type" | "text" | "links"> = {
  type: "progress",
  text: "",
  links: [],
};

interface LogEntrySheetProps {
  taskId: string;
  /** The entry to edit. Without it, the sheet adds one. */
  entry?: LogEntry;
  onClose: () => void;
}

export function LogEntrySheet({ taskId, entry, onClose }: LogEntrySheetProps) {
  const { t } = useTranslation();
  const { runAction } = useRunAction();
  const confirmDiscard = useConfirmDiscard();
  const { type: initialType, text: initialText, links } = entry ?? NEW_ENTRY;
  const [type, setType] = useState(initialType);
  const [errorMessage, setErrorMessage] = useState<string>();
  const noteInput = useNoteInput({
    taskId,
    initialContent: { text: initialText, links },
    onChange: () => setErrorMessage(undefined),
  });

  function saveEntry() {
    const input = { ...noteInput.getContent(), type };
    return runAction<unknown>(
      (context) =>
        entry ? updateLogEntry(context, entry.id, input) : addLogEntry(context, taskId, input),
      {
        successMessage: t("detail.log.saved"),
        onSuccess: onClose,
        onError: (error) => setErrorMessage(getErrorMessage(error)),
      },
    );
  }

  function deleteEntry(logEntryId: string) {
    return runAction((context) => deleteLogEntry(context, logEntryId), {
      successMessage: t("detail.log.deleted"),
      onSuccess: onClose,
    });
  }

  async function requestClose() {
    const isUnchanged = type === initialType && noteInput.getContent().text.trim() === initialText;
    if (isUnchanged || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t(entry ? "detail.log.edit" : "detail.log.add")}
      onClose={requestClose}
      footer={
        <>
          {entry && (
            <Button
              variant="secondary"
              label={t("common.delete")}
              onPress={() => deleteEntry(entry.id)}
              style={layout.grow}
            />
          )}
          <Button label={t("common.save")} onPress={saveEntry} style={layout.grow} />
        </>
      }
    >
      <TextField
        {...noteInput.inputProps}
        isLabelHidden
        autoFocus={!entry}
        label={t("detail.log.textLabel")}
        placeholder={t("detail.log.placeholder")}
        errorMessage={errorMessage}
        style={styles.input}
      />
      <NoteSuggestions noteInput={noteInput} triggerKinds={["taskLink", "date", "format"]} />
      <View role="radiogroup" style={layout.chipGroup}>
        {LOG_ENTRY_TYPES.map((option) => (
          <Chip
            key={option}
            role="radio"
            icon={LOG_ENTRY_STYLES[option].icon}
            iconColor={LOG_ENTRY_STYLES[option].color}
            label={t(`detail.log.types.${option}`)}
            isSelected={option === type}
            onPress={() => setType(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 88, maxHeight: 180, verticalAlign: "top" },
});
