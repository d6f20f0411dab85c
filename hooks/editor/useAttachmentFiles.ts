import { useAccount } from "../../contexts/AccountContext";
import { getAttachmentUri } from "../../services/attachments/accountDirectory";
import { importPickedFile, shareAttachment } from "../../services/attachments/attachmentFiles";
import { AppError } from "../../lib/AppError";
import type { PickedFile } from "../../types/adapters/files";
import type { Attachment } from "../../types/notes";
import { useRunAction } from "../useRunAction";

export type PickMethod = "pickImage" | "pickFile";

/** File operations that write no row. Each shows its failure, and then resolves to undefined. */
export function useAttachmentFiles() {
  const { serviceContext } = useAccount();
  const { showErrorToast } = useRunAction();
  const { fileExchange, fileSystem } = serviceContext.adapters;

  return {
    pickFile: (method: PickMethod) =>
      fileExchange[method]().catch((cause: unknown) =>
        showErrorToast(
          new AppError("attachments.errors.pickFailed", `${method} failed`, { cause }),
        ),
      ),
    importFile: (file: PickedFile) => importPickedFile(serviceContext, file).catch(showErrorToast),
    shareFile: (attachment: Attachment) =>
      shareAttachment(serviceContext, attachment).catch(showErrorToast),
    deleteFile: (attachment: Attachment) =>
      fileSystem.deleteFile(getAttachmentUri(serviceContext, attachment)).catch(showErrorToast),
  };
}
