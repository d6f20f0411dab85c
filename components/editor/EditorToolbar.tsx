import AtSign from "lucide-react-native/icons/at-sign";
import Brackets from "lucide-react-native/icons/brackets";
import FileText from "lucide-react-native/icons/file-text";
import Hash from "lucide-react-native/icons/hash";
import ImageIcon from "lucide-react-native/icons/image";
import Maximize from "lucide-react-native/icons/maximize-2";
import Minimize from "lucide-react-native/icons/minimize-2";
import Paperclip from "lucide-react-native/icons/paperclip";
import Slash from "lucide-react-native/icons/slash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { useAttachmentFiles, type PickMethod } from "../../hooks/editor/useAttachmentFiles";
import type { BodyEditor } from "../../hooks/editor/useBodyEditor";
import { TRIGGER_KINDS } from "../../lib/editor/triggers";
import { EditorCaptureButtons } from "../capture/EditorCaptureButtons";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { MenuSheet } from "../ui/MenuSheet";
import { NoteSuggestions } from "./NoteSuggestions";

const TRIGGER_ICONS = { taskLink: Brackets, tag: Hash, date: AtSign, format: Slash };
/** The window width from which every button fits. */
const FULL_TOOLBAR_WIDTH = 360;

function AttachButton({ onPick }: { onPick: BodyEditor["attachFile"] }) {
  const { t } = useTranslation();
  const { pickFile } = useAttachmentFiles();
  const [isOpen, setIsOpen] = useState(false);
  const [isAttaching, setIsAttaching] = useState(false);

  async function attachPickedFile(method: PickMethod) {
    setIsAttaching(true);
    const file = await pickFile(method);
    if (file) await onPick(file);
    setIsAttaching(false);
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon={Paperclip}
        label={t("attachments.attach")}
        isDisabled={isAttaching}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t("attachments.attach")}
          subtitle={t("attachments.limit")}
          items={[
            {
              title: t("attachments.photo"),
              icon: ImageIcon,
              onPress: () => attachPickedFile("pickImage"),
            },
            {
              title: t("attachments.file"),
              icon: FileText,
              onPress: () => attachPickedFile("pickFile"),
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface EditorToolbarProps {
  bodyEditor: BodyEditor;
  isFullScreen?: boolean;
  onToggleFullScreen: () => void;
}

/** The bar above the keyboard, with the open picker above it. It scrolls if its buttons overflow. */
export function EditorToolbar({
  bodyEditor,
  isFullScreen,
  onToggleFullScreen,
}: EditorToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isOverflowing = useWindowDimensions().width < FULL_TOOLBAR_WIDTH;
  const { noteInput } = bodyEditor;

  return (
    <>
      <View style={layout.screenMargin}>
        <NoteSuggestions noteInput={noteInput} />
      </View>
      <View style={[styles.bar, { paddingBottom: bottom }]}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[styles.buttons, isOverflowing && styles.overflowingButtons]}
        >
          {TRIGGER_KINDS.map((kind) => (
            <IconButton
              key={kind}
              variant="plain"
              icon={TRIGGER_ICONS[kind]}
              label={t(`editor.triggers.${kind}`)}
              color={noteInput.trigger?.kind === kind ? "accent" : undefined}
              onPress={() => noteInput.toggleTrigger(kind)}
            />
          ))}
          <AttachButton onPick={bodyEditor.attachFile} />
          <EditorCaptureButtons bodyEditor={bodyEditor} />
          <IconButton
            variant="plain"
            icon={isFullScreen ? Minimize : Maximize}
            label={t(isFullScreen ? "editor.exitFullScreen" : "editor.fullScreen")}
            onPress={onToggleFullScreen}
          />
        </ScrollView>
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  buttons: {
    flexGrow: 1,
    justifyContent: "space-between",
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
  },
  // At 320 points the window edge then cuts an icon, which shows that the bar scrolls.
  overflowingButtons: { gap: 5 },
}));
