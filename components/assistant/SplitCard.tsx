import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import type { DraftStep, SplitDraft } from "../../hooks/assistant/useSplitDraft";
import { useRunAction } from "../../hooks/useRunAction";
import { previewNotes } from "../../lib/assistant/parseSteps";
import { createSubtasks } from "../../services/assistant/replyTasks";
import { Button } from "../ui/Button";
import { ListCard } from "../ui/Card";
import { CheckMark } from "../ui/Checkbox";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { SwitchRow } from "../ui/SwitchRow";
import { StepSheet } from "./StepSheet";

interface SplitCardProps {
  turnId: string;
  parentId: string;
  draft: SplitDraft;
  onChange: (draft: SplitDraft) => void;
}

/** The proposed steps, which the user ticks, edits and adds as subtasks. */
export function SplitCard({ turnId, parentId, draft, onChange }: SplitCardProps) {
  const { t } = useTranslation();
  const { runAction } = useRunAction();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { steps, isSequential } = draft;
  const selectedSteps = steps.filter((step) => step.isSelected);
  const count = selectedSteps.length;

  function updateStep(stepIndex: number, changes: Partial<DraftStep>) {
    onChange({
      isSequential,
      steps: steps.map((step, index) => (index === stepIndex ? { ...step, ...changes } : step)),
    });
  }

  function addSubtasks() {
    return runAction(
      (context) =>
        createSubtasks(context, { turnId, parentId, steps: selectedSteps, isSequential }),
      { successMessage: t("assistant.split.added", { count }) },
    );
  }

  return (
    <ListCard>
      {steps.map((step, index) => (
        <View key={index} style={styles.step}>
          <View style={layout.fill}>
            <ListRow
              role="checkbox"
              aria-label={step.title}
              aria-checked={step.isSelected}
              leading={<CheckMark shape="square" isChecked={step.isSelected} />}
              title={step.title}
              subtitle={previewNotes(step.notes)}
              onPress={() => updateStep(index, { isSelected: !step.isSelected })}
            />
          </View>
          <IconButton
            variant="plain"
            color="outline"
            icon={Pencil}
            label={t("assistant.split.editStep", { number: index + 1 })}
            onPress={() => setEditedIndex(index)}
          />
          {index === editedIndex && (
            <StepSheet
              title={t("assistant.split.editStep", { number: index + 1 })}
              step={step}
              onSave={(changes) => updateStep(index, changes)}
              onClose={() => setEditedIndex(null)}
            />
          )}
        </View>
      ))}
      <View style={styles.footer}>
        <SwitchRow
          title={t("assistant.split.isSequential")}
          titleColor="secondary"
          isOn={isSequential}
          onChange={(isOn) => onChange({ steps, isSequential: isOn })}
        />
        <Button
          label={t("assistant.split.add", { count })}
          isDisabled={count === 0}
          onPress={addSubtasks}
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "center" },
  footer: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
