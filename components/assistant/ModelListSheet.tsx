import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRowLimit } from "../../hooks/useRowLimit";
import { normalizeText } from "../../lib/text";
import { DividedList } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { SearchField } from "../ui/SearchField";
import { Sheet } from "../ui/Sheet";
import { SheetMessage } from "../ui/SheetMessage";
import { TextButton } from "../ui/TextButton";

const MIN_SEARCHABLE_MODEL_COUNT = 9;

interface ModelListSheetProps {
  models: string[];
  selectedModel: string;
  onSelect: (model: string) => void;
  onClose: () => void;
}

export function ModelListSheet({ models, selectedModel, onSelect, onClose }: ModelListSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const { rowLimit, loadNextPage } = useRowLimit(searchText);
  const isSearchable = models.length >= MIN_SEARCHABLE_MODEL_COUNT;
  const phrase = normalizeText(searchText).trim();
  const matches = models.filter((model) => normalizeText(model).includes(phrase));

  return (
    <Sheet
      title={t("assistant.settings.modelListTitle")}
      isFullHeight={isSearchable}
      onClose={onClose}
      header={
        isSearchable && (
          <SearchField
            label={t("assistant.settings.searchModels")}
            searchText={searchText}
            onChangeText={setSearchText}
          />
        )
      }
    >
      <DividedList>
        {matches.slice(0, rowLimit).map((model) => (
          <ListRow
            key={model}
            title={model}
            role="radio"
            aria-checked={model === selectedModel}
            trailing={model === selectedModel && <Icon icon={Check} color="accent" />}
            onPress={() => {
              onClose();
              onSelect(model);
            }}
          />
        ))}
      </DividedList>
      {matches.length > rowLimit && (
        <TextButton label={t("common.showMore")} onPress={loadNextPage} />
      )}
      {matches.length === 0 && <SheetMessage>{t("assistant.settings.noModels")}</SheetMessage>}
    </Sheet>
  );
}
