import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../contexts/AccountContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import { useRunAction } from "../../hooks/useRunAction";
import { findLinkCandidates } from "../../services/editor/linkTargets";
import {
  bindBodyLink,
  createLinkedTask,
  removeAttachment,
  setChecklistItem,
} from "../../services/editor/taskBody";
import type { TaskDetail } from "../../services/tasks/getTask";
import type { LinkBinding } from "../../types/notes";
import { LinkChoiceSheet } from "../editor/LinkChoiceSheet";
import { NoteContent } from "../editor/NoteContent";
import { Card } from "../ui/Card";

export function TaskBody({ detail: { task, links, attachments } }: { detail: TaskDetail }) {
  const { t } = useTranslation();
  const { serviceContext } = useAccount();
  const { runAction, showErrorToast } = useRunAction();
  const { requestConfirmation } = useFeedback();
  const [candidates, setCandidates] = useState<LinkBinding[] | null>(null);
  if (task.body.trim() === "" && attachments.length === 0) return null;

  async function bindLink(link?: LinkBinding) {
    setCandidates(null);
    if (!link) return;
    await runAction((context) => bindBodyLink(context, task.id, link), {
      successMessage: t("detail.relationAdded"),
    });
  }

  /** Offers the tasks of that title or, if there are none, to create one. */
  async function offerLinkTargets(title: string) {
    const candidatesByTitle = await findLinkCandidates(serviceContext, [title]);
    const otherTasks =
      candidatesByTitle.get(title)?.filter((link) => link.taskId !== task.id) ?? [];
    if (otherTasks.length > 0) return setCandidates(otherTasks);

    const isConfirmed = await requestConfirmation({
      title: t("detail.unboundLink.title"),
      message: t("detail.unboundLink.message", { title }),
      confirmLabel: t("detail.unboundLink.confirm"),
    });
    if (!isConfirmed) return;
    await runAction((context) => createLinkedTask(context, task.id, title), {
      successMessage: t("editor.created"),
    });
  }

  return (
    <Card>
      <NoteContent
        text={task.body}
        links={links}
        attachments={attachments}
        onPressUnboundLink={(title) => offerLinkTargets(title).catch(showErrorToast)}
        onSetChecklistItem={(itemIndex, isChecked) =>
          runAction((context) => setChecklistItem(context, task.id, itemIndex, isChecked))
        }
        onRemoveAttachment={(attachment) =>
          runAction((context) => removeAttachment(context, task.id, attachment), {
            successMessage: t("attachments.removed"),
          })
        }
      />
      {candidates && <LinkChoiceSheet candidates={candidates} onChoose={bindLink} />}
    </Card>
  );
}
