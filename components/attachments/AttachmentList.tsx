import FileText from "lucide-react-native/icons/file-text";
import { View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { formatFileSize, isImage } from "../../lib/attachments/attachment";
import type { Attachment } from "../../types/notes";
import { AttachmentImage } from "../shared/AttachmentImage";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface AttachmentListProps {
  attachments: Attachment[];
  onOpen: (attachment: Attachment) => void;
}

/** Thumbnails for images, and a name and size for other files. */
export function AttachmentList({ attachments, onOpen }: AttachmentListProps) {
  const styles = useStyles();
  if (attachments.length === 0) return null;
  return (
    <View style={styles.list}>
      {attachments.map((attachment) => (
        <Touchable
          key={attachment.id}
          aria-label={`${attachment.fileName}, ${formatFileSize(attachment.sizeBytes)}`}
          onPress={() => onOpen(attachment)}
          style={styles.item}
        >
          {isImage(attachment) ? (
            <AttachmentImage attachment={attachment} size="thumbnail" />
          ) : (
            <View style={[layout.row, styles.file]}>
              <Icon icon={FileText} size={16} />
              <Text variant="label" numberOfLines={1} ellipsizeMode="middle" style={layout.shrink}>
                {attachment.fileName}
              </Text>
              <Text variant="caption" color="secondary" style={layout.fixed}>
                {formatFileSize(attachment.sizeBytes)}
              </Text>
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  item: { maxWidth: "100%" },
  file: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.muted,
  },
}));
