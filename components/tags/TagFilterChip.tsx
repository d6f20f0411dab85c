import { router } from "expo-router";
import Hash from "lucide-react-native/icons/hash";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TagPickerSheet } from "../shared/TagPickerSheet";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { layout } from "../ui/layout";

interface TagFilterChipProps {
  tagPath: string | undefined;
  onChange: (tagPath: string | undefined) => void;
}

/** Opens the tag picker or, while a tag filters the list, clears it. */
export function TagFilterChip({ tagPath, onChange }: TagFilterChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectTag(path: string) {
    setIsOpen(false);
    onChange(path);
  }

  function openTagsScreen() {
    setIsOpen(false);
    router.navigate("/tags");
  }

  if (tagPath) {
    return (
      <Chip
        isSelected
        icon={Hash}
        trailingIcon={X}
        label={tagPath}
        accessibilityLabel={t("tags.clearFilter", { path: tagPath })}
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <>
      <Chip
        icon={Hash}
        label={t("tags.filterLabel")}
        accessibilityLabel={t("tags.filter")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TagPickerSheet
          title={t("tags.filter")}
          selectedPaths={[]}
          extraAction={
            <Button
              variant="secondary"
              label={t("tags.manage")}
              onPress={openTagsScreen}
              style={layout.grow}
            />
          }
          onToggleTag={selectTag}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
