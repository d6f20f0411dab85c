import Hash from "lucide-react-native/icons/hash";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccountQuery } from "../../hooks/useAccountQuery";
import { normalizeText } from "../../lib/text";
import { findTagPaths } from "../../services/bulk/findTagPaths";
import { QueryContent } from "../shared/QueryContent";
import { DividedList } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { SearchField } from "../ui/SearchField";
import { Sheet } from "../ui/Sheet";

/** Turns " #Work / Q1 plans" into "Work/Q1-plans". */
function formatTagPath(text: string): string {
  const segments = text.normalize("NFKC").replaceAll("#", "").split("/");
  return segments
    .map((segment) => segment.trim().replace(/\s+/g, "-"))
    .filter(Boolean)
    .join("/");
}

interface BulkTagSheetProps {
  subtitle: string;
  onSelect: (path: string) => unknown;
  onClose: () => void;
}

/** Picks or creates one tag. The sheet closes when it is picked. */
export function BulkTagSheet({ onSelect, ...sheetProps }: BulkTagSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const typedPath = formatTagPath(searchText);
  const pathsQuery = useAccountQuery(
    ["bulk", "tagPaths", typedPath],
    (context) => findTagPaths(context, typedPath),
    { shouldKeepPreviousData: true },
  );

  function selectPath(path: string) {
    sheetProps.onClose();
    return onSelect(path);
  }

  return (
    <Sheet
      title={t("bulk.tag.title")}
      isFullHeight
      header={
        <SearchField
          label={t("bulk.tag.search")}
          searchText={searchText}
          onChangeText={setSearchText}
        />
      }
      {...sheetProps}
    >
      <QueryContent query={pathsQuery}>
        {(paths) => (
          <DividedList>
            {typedPath !== "" && !paths.map(normalizeText).includes(normalizeText(typedPath)) && (
              <ListRow
                icon={Plus}
                titleColor="accent"
                title={t("bulk.tag.create", { path: typedPath })}
                onPress={() => selectPath(typedPath)}
              />
            )}
            {paths.map((path) => (
              <ListRow key={path} icon={Hash} title={path} onPress={() => selectPath(path)} />
            ))}
            {typedPath === "" && paths.length === 0 && (
              <ListRow titleColor="secondary" title={t("bulk.tag.empty")} />
            )}
          </DividedList>
        )}
      </QueryContent>
    </Sheet>
  );
}
