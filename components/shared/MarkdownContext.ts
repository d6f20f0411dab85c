import { createRequiredContext } from "../../contexts/createRequiredContext";
import type { Attachment, LinkBinding } from "../../types/notes";

export interface MarkdownOptions {
  /** The only images that are shown. */
  attachments?: Attachment[];
  /** Keeps task links, tags and dates from leaving the screen, as in an editor's preview. */
  isNavigationDisabled?: boolean;
  /** Mounts the blocks after the first screen later. The height then changes after the mount. */
  shouldDeferBlocks?: boolean;
  /** Without it, checklist items are read-only. */
  onSetChecklistItem?: (itemIndex: number, isChecked: boolean) => unknown;
  onOpenAttachment?: (attachment: Attachment) => void;
  onPressUnboundLink?: (title: string) => unknown;
}

export const [MarkdownContext, useMarkdownContext] = createRequiredContext<
  MarkdownOptions & { bindings: (LinkBinding | undefined)[] }
>("MarkdownContext");
