import { useState } from "react";
import { View } from "react-native";
import { getAttachmentUrl } from "../../lib/markdown/urls";
import { isImage } from "../../lib/attachments/attachment";
import { parseNote } from "../../lib/markdown/parseNote";
import type { Attachment, LinkedText } from "../../types/notes";
import { AttachmentList } from "../attachments/AttachmentList";
import { AttachmentOverlay } from "../attachments/AttachmentOverlay";
import type { MarkdownOptions } from "../shared/MarkdownContext";
import { MarkdownView } from "../shared/MarkdownView";
import { layout } from "../ui/layout";

interface NoteContentProps extends LinkedText, MarkdownOptions {
  attachments: Attachment[];
  onRemoveAttachment: (attachment: Attachment) => unknown;
}

/** A rendered body, followed by the attachments that it does not show inline. */
export function NoteContent({ onRemoveAttachment, ...props }: NoteContentProps) {
  const [openAttachment, setOpenAttachment] = useState<Attachment | null>(null);
  const otherAttachments = props.attachments.filter(
    (attachment) =>
      !isImage(attachment) ||
      !parseNote(props.text).imageUrls.includes(getAttachmentUrl(attachment)),
  );

  return (
    <View style={layout.stack}>
      {props.text.trim() !== "" && (
        <MarkdownView {...props} shouldDeferBlocks onOpenAttachment={setOpenAttachment} />
      )}
      <AttachmentList attachments={otherAttachments} onOpen={setOpenAttachment} />
      {openAttachment && (
        <AttachmentOverlay
          attachment={openAttachment}
          onRemove={onRemoveAttachment}
          onClose={() => setOpenAttachment(null)}
        />
      )}
    </View>
  );
}
