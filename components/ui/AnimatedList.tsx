import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { AnimatedCell, RowChangeContext } from "./AnimatedCell";
import { useRowChange, type ListItem } from "./useRowChange";

interface AnimatedListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  /** The list scrolls to the top when this changes. */
  resetKey?: string;
}

/** A recycling list in which rows fade in and out, and the others slide to their new positions. */
export function AnimatedList<Item extends ListItem>({
  data,
  resetKey,
  ...listProps
}: AnimatedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const rowChange = useRowChange(data);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [resetKey]);

  return (
    <RowChangeContext value={rowChange}>
      <FlashList
        ref={listRef}
        data={rowChange.renderedItems}
        CellRendererComponent={AnimatedCell}
        keyExtractor={(item) => item.id}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
      />
    </RowChangeContext>
  );
}
