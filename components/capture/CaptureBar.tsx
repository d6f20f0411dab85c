import ArrowUp from "lucide-react-native/icons/arrow-up";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Mic from "lucide-react-native/icons/mic";
import Plus from "lucide-react-native/icons/plus";
import ScanText from "lucide-react-native/icons/scan-text";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { useCaptureEntry } from "../../hooks/capture/useCaptureEntry";
import { useKeyboardFocus } from "../../hooks/capture/useKeyboardFocus";
import { openNewTaskEditor } from "../../hooks/navigation";
import type { CaptureDefaults } from "../../lib/capture/captureFields";
import { FieldError } from "../ui/FieldError";
import { IconButton } from "../ui/IconButton";
import { Input } from "../ui/Input";
import { layout } from "../ui/layout";
import { useDockedPanelStyle } from "../ui/useDockedPanelStyle";
import { CaptureChips } from "./CaptureChips";
import { CaptureSheet, type CaptureSheetName } from "./CaptureSheet";
import { KeyboardDock } from "./KeyboardDock";

interface CaptureBarProps {
  defaults: CaptureDefaults;
  /** A hidden bar keeps its text. */
  isHidden: boolean;
}

/** The one-line entry above the tab bar. */
export function CaptureBar({ defaults, isHidden }: CaptureBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const panelStyle = useDockedPanelStyle();
  const inputRef = useRef<TextInput>(null);
  const entry = useCaptureEntry(inputRef, defaults);
  const { hasKeyboard, focusProps } = useKeyboardFocus(inputRef);
  const [sheetName, setSheetName] = useState<CaptureSheetName | null>(null);
  const isExpanded = hasKeyboard || entry.text !== "";
  const hasManyLines = entry.lines.length > 1;

  function submitEntry() {
    if (hasManyLines) setSheetName("lines");
    else if (entry.lines.length > 0) void entry.saveTask();
    else {
      entry.clearDraft();
      inputRef.current?.blur();
    }
  }

  function changeText(text: string) {
    entry.setText(text);
    // In a multiline field, some keyboards type a line break and send no submit event.
    if (text === `${entry.text}\n`) submitEntry();
  }

  return (
    <KeyboardDock
      isRaised={hasKeyboard}
      style={[isExpanded ? panelStyle : styles.bar, isHidden && styles.hidden]}
    >
      <View style={layout.row}>
        <View style={[styles.field, isExpanded ? styles.expandedField : styles.framedField]}>
          {/* A single-line input would drop the line breaks of pasted text. */}
          <Input
            key={entry.inputMount.key}
            ref={inputRef}
            label={t("capture.fieldLabel")}
            placeholder={t("capture.placeholder")}
            defaultValue={entry.inputMount.defaultValue}
            autoFocus={entry.inputMount.key > 0}
            multiline
            submitBehavior="submit"
            enterKeyHint="done"
            onChangeText={changeText}
            onSubmitEditing={submitEntry}
            style={styles.input}
            {...focusProps}
          />
          <IconButton
            variant="plain"
            icon={Mic}
            label={t("capture.voice.title")}
            onPress={() => setSheetName("voice")}
          />
          {entry.text === "" && (
            <IconButton
              variant="plain"
              icon={ScanText}
              label={t("capture.camera.title")}
              onPress={() => setSheetName("camera")}
            />
          )}
          {isExpanded && (
            <IconButton
              variant="plain"
              icon={Maximize2}
              label={t("capture.expand")}
              onPress={hasManyLines ? submitEntry : entry.openEditor}
            />
          )}
        </View>
        {!isExpanded && (
          <IconButton
            variant="filled"
            icon={Plus}
            label={t("tasks.newTask")}
            onPress={() => openNewTaskEditor(defaults)}
          />
        )}
      </View>
      {isExpanded && (
        <>
          <View style={layout.screenMargin}>
            <FieldError message={entry.errorMessage} />
          </View>
          <View style={styles.options}>
            <View style={layout.fill}>
              <CaptureChips entry={entry} onOpenSheet={setSheetName} />
            </View>
            <IconButton
              variant="filled"
              diameter={36}
              icon={ArrowUp}
              label={t("capture.submit")}
              isDisabled={entry.lines.length === 0}
              onPress={submitEntry}
            />
          </View>
        </>
      )}
      {sheetName && (
        <CaptureSheet
          name={sheetName}
          entry={entry}
          onClose={() => setSheetName(null)}
          onFocusInput={() => inputRef.current?.focus()}
        />
      )}
    </KeyboardDock>
  );
}

const useStyles = createStyleHook((colors) => ({
  hidden: { display: "none" },
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: 10 },
  field: { flex: 1, flexDirection: "row", alignItems: "center" },
  expandedField: { paddingTop: SPACING.xs, paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.md },
  framedField: {
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, maxHeight: 134, paddingVertical: SPACING.md },
  options: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingRight: SPACING.md,
  },
}));
