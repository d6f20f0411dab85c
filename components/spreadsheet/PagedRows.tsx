import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PAGE_SIZE } from "../../constants/limits";
import { DividedList } from "../ui/Card";
import { SectionTitle } from "../ui/SectionTitle";
import { TextButton } from "../ui/TextButton";

const INITIAL_ROW_COUNT = 4;

interface PagedRowsProps<Item> {
  title: string;
  items: readonly Item[];
  renderRow: (item: Item, index: number) => ReactNode;
}

/** A titled list that starts with a few rows. It is hidden if it has none. */
export function PagedRows<Item>({ title, items, renderRow }: PagedRowsProps<Item>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <View>
      <SectionTitle title={title} count={items.length} />
      <DividedList>{items.slice(0, rowCount).map(renderRow)}</DividedList>
      {items.length > rowCount && (
        <TextButton
          label={t("common.showMore")}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
