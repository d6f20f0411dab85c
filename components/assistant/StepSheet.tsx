import { useTranslation } from "react-i18next";
import { useServiceForm } from "../../hooks/useServiceForm";
import type { Step } from "../../lib/assistant/parseSteps";
import { taskInputSchema } from "../../lib/tasks/taskInput";
import { FormField } from "../shared/FormField";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Sheet } from "../ui/Sheet";

const stepSchema = taskInputSchema.pick({ title: true, body: true });

interface StepSheetProps {
  title: string;
  step: Step;
  onSave: (step: Step) => void;
  onClose: () => void;
}

/** Dismissing the sheet keeps the edits. Only Cancel drops them. */
export function StepSheet({ title, step, onSave, onClose }: StepSheetProps) {
  const { t } = useTranslation();
  const { control, submitForm } = useServiceForm(
    stepSchema,
    { title: step.title, body: step.notes },
    async (input) => {
      onSave({ title: input.title, notes: input.body });
      onClose();
    },
  );
  const fieldProps = {
    control,
    multiline: true,
    autoCapitalize: "sentences",
    autoCorrect: true,
  } as const;

  return (
    <Sheet
      title={title}
      onClose={submitForm}
      footer={
        <>
          <Button
            variant="secondary"
            label={t("common.cancel")}
            onPress={onClose}
            style={layout.grow}
          />
          <Button label={t("common.done")} onPress={submitForm} style={layout.grow} />
        </>
      }
    >
      <FormField
        {...fieldProps}
        name="title"
        label={t("assistant.split.stepTitle")}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <FormField {...fieldProps} name="body" label={t("assistant.split.stepNotes")} />
    </Sheet>
  );
}
