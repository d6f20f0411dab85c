import Merge from "lucide-react-native/icons/merge";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRunAction } from "../../hooks/useRunAction";
import { getErrorMessage } from "../../lib/getErrorMessage";
import { deleteTag, renameTag } from "../../services/editor/tags";
import { TagPickerSheet } from "../shared/TagPickerSheet";
import { Button } from "../ui/Button";
import { DividedList } from "../ui/Card";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { TextField } from "../ui/TextField";
import { usePendingPress } from "../ui/usePendingPress";

/** The menu of one tag, and the sheets to which it leads. */
export function TagActionSheets({ path, onClose }: { path: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { runAction } = useRunAction();
  const [step, setStep] = useState<"menu" | "rename" | "merge">("menu");
  const [typedPath, setTypedPath] = useState(path);
  const [errorMessage, setErrorMessage] = useState<string>();

  function moveTag(newPath: string, onError?: (error: unknown) => void) {
    return runAction((context) => renameTag(context, path, newPath), {
      successMessage: ({ isMerged }) => t(isMerged ? "tags.merged" : "tags.renamed"),
      onSuccess: onClose,
      onError,
    });
  }

  const { runPress: submitName } = usePendingPress(() =>
    moveTag(typedPath, (error) => setErrorMessage(getErrorMessage(error))),
  );

  if (step === "merge") {
    return (
      <TagPickerSheet
        title={t("tags.mergeTitle", { path })}
        subtitle={t("tags.mergeHint")}
        selectedPaths={[]}
        excludedPath={path}
        onToggleTag={moveTag}
        onClose={onClose}
      />
    );
  }
  if (step === "rename") {
    return (
      <Sheet
        title={t("tags.rename")}
        onClose={onClose}
        footer={<Button label={t("common.save")} onPress={submitName} style={layout.grow} />}
      >
        <TextField
          autoFocus
          autoCapitalize="none"
          enterKeyHint="done"
          label={t("tags.nameLabel")}
          hint={t("tags.renameHint")}
          defaultValue={path}
          errorMessage={errorMessage}
          onChangeText={setTypedPath}
          onSubmitEditing={submitName}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={`#${path}`} onClose={onClose}>
      <DividedList>
        <ListRow icon={Pencil} title={t("tags.rename")} onPress={() => setStep("rename")} />
        <ListRow icon={Merge} title={t("tags.merge")} onPress={() => setStep("merge")} />
        <ListRow
          icon={Trash}
          titleColor="danger"
          title={t("common.delete")}
          subtitle={t("tags.deleteHint")}
          onPress={() =>
            runAction((context) => deleteTag(context, path), {
              successMessage: t("tags.deleted"),
              onSuccess: onClose,
            })
          }
        />
      </DividedList>
    </Sheet>
  );
}
