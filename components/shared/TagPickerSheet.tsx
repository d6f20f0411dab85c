import Hash from "lucide-react-native/icons/hash";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTagPaths } from "../../hooks/editor/noteQueries";
import { useRowLimit } from "../../hooks/useRowLimit";
import { isInTagSubtree, isSameTag, normalizeTagPath, tagPathSchema } from "../../lib/tags/tagPath";
import { Button } from "../ui/Button";
import { DividedList } from "../ui/Card";
import { CheckMark } from "../ui/Checkbox";
import { FieldError } from "../ui/FieldError";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { SearchField } from "../ui/SearchField";
import { Sheet } from "../ui/Sheet";
import { SheetMessage } from "../ui/SheetMessage";
import { TextButton } from "../ui/TextButton";
import { QueryContent } from "./QueryContent";

interface TagPickerSheetProps {
  title: string;
  subtitle?: string;
  selectedPaths: readonly string[];
  /** Hides this tag and the tags below it. */
  excludedPath?: string;
  /** Offers the typed text as a new tag. The sheet stores nothing itself. */
  canCreate?: boolean;
  /** A button beside Done. Give it `layout.grow`. */
  extraAction?: ReactNode;
  /** Gets a selected tag as `selectedPaths` spells it. For a single choice, close the sheet here. */
  onToggleTag: (path: string) => unknown;
  onClose: () => void;
}

export function TagPickerSheet(props: TagPickerSheetProps) {
  const { selectedPaths, excludedPath, canCreate, extraAction, onToggleTag, ...sheetProps } = props;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const { rowLimit, loadNextPage } = useRowLimit(searchText);
  const pathsQuery = useTagPaths({ searchText, rowLimit });
  const typedPath = normalizeTagPath(searchText);

  function createTag() {
    setSearchText("");
    return onToggleTag(typedPath);
  }

  function renderRow(path: string) {
    const selectedPath = selectedPaths.find((other) => isSameTag(other, path));
    const isChecked = selectedPath !== undefined;
    return (
      <ListRow
        key={path}
        icon={Hash}
        title={path}
        role="checkbox"
        aria-checked={isChecked}
        trailing={<CheckMark shape="square" isChecked={isChecked} />}
        onPress={() => onToggleTag(selectedPath ?? path)}
      />
    );
  }

  function renderPaths(foundPaths: string[]) {
    const unlistedPaths = selectedPaths
      .filter((path) => !typedPath || isSameTag(path, typedPath))
      .filter((path) => !foundPaths.some((other) => isSameTag(other, path)));
    const paths = [...unlistedPaths, ...foundPaths].filter(
      (path) => !excludedPath || !isInTagSubtree(path, excludedPath),
    );
    const isNew =
      canCreate && typedPath !== "" && !paths.some((path) => isSameTag(path, typedPath));
    if (isNew && !tagPathSchema.safeParse(typedPath).success)
      return <FieldError message={t("tasks.errors.tagTooLong")} />;
    if (paths.length === 0 && !isNew) {
      const emptyKey = canCreate ? "tags.picker.createHint" : "tags.empty.title";
      return <SheetMessage>{t(typedPath ? "tags.noResults.title" : emptyKey)}</SheetMessage>;
    }
    return (
      <DividedList>
        {isNew && (
          <ListRow
            icon={Plus}
            titleColor="accent"
            title={t("tags.newTag", { path: typedPath })}
            onPress={createTag}
          />
        )}
        {paths.map(renderRow)}
        {foundPaths.length === rowLimit && (
          <TextButton label={t("common.showMore")} onPress={loadNextPage} />
        )}
      </DividedList>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      header={
        <SearchField
          label={t(canCreate ? "tags.picker.searchOrCreate" : "tags.search")}
          searchText={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={
        <>
          {extraAction}
          <Button label={t("common.done")} onPress={props.onClose} style={layout.grow} />
        </>
      }
    >
      <QueryContent query={pathsQuery}>{renderPaths}</QueryContent>
    </Sheet>
  );
}
