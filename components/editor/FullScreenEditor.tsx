import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import type { BodyEditor } from "../../hooks/editor/useBodyEditor";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { useBackButton } from "../ui/useBackButton";
import { BodyInput } from "./BodyInput";
import { BodyPreview } from "./BodyPreview";
import { EditorToolbar } from "./EditorToolbar";

interface FullScreenEditorProps {
  bodyEditor: BodyEditor;
  isPreviewShown: boolean;
  onExit: () => void;
}

/** The body alone, above a preview that follows the typing. An open picker hides the preview. */
export function FullScreenEditor({ bodyEditor, isPreviewShown, onExit }: FullScreenEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { noteInput } = bodyEditor;
  const previewRef = useRef<ScrollView>(null);
  const previewHeightRef = useRef(0);
  useBackButton(onExit);

  /** Scrolls as far through the preview as the cursor is through the text. */
  function scrollPreviewToCursor(_contentWidth: number, contentHeight: number) {
    const previewHeight = previewHeightRef.current;
    const fraction = noteInput.getSelection().end / Math.max(1, noteInput.getContent().text.length);
    const y = Math.max(0, contentHeight - previewHeight) * fraction;
    if (previewHeight > 0) previewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    // The view measures itself below the top inset, and the keyboard covers the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={top - bottom}
      style={layout.fill}
    >
      <View style={styles.inputPane}>
        <BodyInput isFullScreen noteInput={noteInput} />
      </View>
      {isPreviewShown && (
        <ScrollView
          ref={previewRef}
          keyboardShouldPersistTaps="always"
          onLayout={(event) => (previewHeightRef.current = event.nativeEvent.layout.height)}
          onContentSizeChange={scrollPreviewToCursor}
          style={[styles.previewPane, noteInput.trigger && styles.hidden]}
          contentContainerStyle={styles.preview}
        >
          <Text variant="sectionTitle" color="hint">
            {t("editor.preview")}
          </Text>
          <BodyPreview bodyEditor={bodyEditor} />
        </ScrollView>
      )}
      <EditorToolbar isFullScreen bodyEditor={bodyEditor} onToggleFullScreen={onExit} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  inputPane: { flex: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  previewPane: {
    flex: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  preview: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
  hidden: { display: "none" },
}));
