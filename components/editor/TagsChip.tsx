import Hash from "lucide-react-native/icons/hash";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toggleItem } from "../../lib/collections";
import type { TaskInput } from "../../lib/tasks/taskInput";
import { TagPickerSheet } from "../shared/TagPickerSheet";
import { Chip } from "../ui/Chip";

export function TagsChip() {
  const { t } = useTranslation();
  const { value: paths, onChange } = useController<TaskInput, "tags">({ name: "tags" }).field;
  const [isOpen, setIsOpen] = useState(false);
  const title = t("tags.title");
  const summary = paths.join(t("common.listSeparator"));

  return (
    <>
      <Chip
        icon={Hash}
        label={summary || title}
        accessibilityLabel={summary ? `${title}: ${summary}` : title}
        isSelected={paths.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TagPickerSheet
          canCreate
          title={title}
          selectedPaths={paths}
          onToggleTag={(path) => onChange(toggleItem(paths, path))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
