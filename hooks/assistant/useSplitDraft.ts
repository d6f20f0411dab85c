import { useState } from "react";
import { useAccount } from "../../contexts/AccountContext";
import { parseSteps, type Step } from "../../lib/assistant/parseSteps";
import type { ServiceContext } from "../../services/context";
import type { ChatTurn } from "../../types/assistant";

export type DraftStep = Step & { isSelected: boolean };

export interface SplitDraft {
  steps: DraftStep[];
  isSequential: boolean;
}

/** The edited drafts by turn id, in memory only. Signing out drops the account's entry. */
const editedDrafts = new WeakMap<ServiceContext, Record<string, SplitDraft>>();

function createDraft(replyText: string): SplitDraft {
  const steps = parseSteps(replyText).map((step) => ({ ...step, isSelected: true }));
  return { steps, isSequential: false };
}

/** The steps of a split reply, with edits that persist when its row or its chat unmounts. */
export function useSplitDraft(turn: ChatTurn) {
  const { serviceContext } = useAccount();
  const [draft, setDraft] = useState(
    () => editedDrafts.get(serviceContext)?.[turn.id] ?? createDraft(turn.replyText),
  );

  function updateDraft(nextDraft: SplitDraft) {
    editedDrafts.set(serviceContext, { ...editedDrafts.get(serviceContext), [turn.id]: nextDraft });
    setDraft(nextDraft);
  }

  return { draft, updateDraft };
}
