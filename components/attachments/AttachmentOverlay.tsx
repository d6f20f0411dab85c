import Share from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useAttachmentFiles } from "../../hooks/editor/useAttachmentFiles";
import { formatFileSize, isImage } from "../../lib/attachments/attachment";
import type { Attachment } from "../../types/notes";
import { AttachmentImage } from "../shared/AttachmentImage";
import { IconButton } from "../ui/IconButton";
import { MenuSheet, type MenuItem } from "../ui/MenuSheet";
import { Overlay } from "../ui/Overlay";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ZoomableView } from "./ZoomableView";

interface AttachmentOverlayProps {
  attachment: Attachment;
  onRemove: (attachment: Attachment) => unknown;
  onClose: () => void;
}

/** A full-screen viewer for an image, and a sheet of actions for any other file. */
export function AttachmentOverlay({ attachment, onRemove, onClose }: AttachmentOverlayProps) {
  const { t } = useTranslation();
  const { shareFile } = useAttachmentFiles();
  const headerProps = {
    title: attachment.fileName,
    subtitle: formatFileSize(attachment.sizeBytes),
    onClose,
  };

  function removeAttachment() {
    onClose();
    return onRemove(attachment);
  }

  const actions: MenuItem[] = [
    { title: t("attachments.share"), icon: Share, onPress: () => shareFile(attachment) },
    { title: t("common.remove"), icon: Trash, isDestructive: true, onPress: removeAttachment },
  ];
  if (!isImage(attachment)) return <MenuSheet {...headerProps} items={actions} />;

  return (
    <Overlay onClose={onClose}>
      <Screen>
        <ScreenHeader {...headerProps}>
          {actions.map(({ title, icon, isDestructive, onPress }) => (
            <IconButton
              key={title}
              icon={icon}
              label={title}
              color={isDestructive ? "danger" : undefined}
              onPress={onPress}
            />
          ))}
        </ScreenHeader>
        <ZoomableView>
          <AttachmentImage attachment={attachment} size="fullScreen" />
        </ZoomableView>
      </Screen>
    </Overlay>
  );
}
