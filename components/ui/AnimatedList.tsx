import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { TRANSITION_DURATION_MS } from "../../constants/design/tokens";
import { AnimatedCell, RowChangeContext, type RowChange } from "./AnimatedCell";

/** A larger change, such as a new page or filter, is not animated. */
const MAX_ANIMATED_ROW_COUNT = 8;

interface AnimatedListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  /** The list scrolls to the top when this changes. */
  resetKey?: string;
}

function describeChange(previousIds: string[], itemIds: string[]): RowChange {
  const previousIdSet = new Set(previousIds);
  const addedIds = itemIds.filter((id) => !previousIdSet.has(id));
  const removedCount = previousIds.length + addedIds.length - itemIds.length;
  return {
    itemIds,
    addedIds,
    isAnimated: addedIds.length + removedCount <= MAX_ANIMATED_ROW_COUNT,
  };
}

/** Returns the latest change of `itemIds`. It is animated for one transition, so scrolling is not. */
function useRowChange(itemIds: string[]): RowChange {
  const [change, setChange] = useState<RowChange>({ itemIds, addedIds: [], isAnimated: false });
  if (change.itemIds.join() !== itemIds.join()) setChange(describeChange(change.itemIds, itemIds));

  useEffect(() => {
    if (!change.isAnimated) return;
    const timeoutId = setTimeout(
      () => setChange({ ...change, isAnimated: false }),
      TRANSITION_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [change]);
  return change;
}

/** A recycling list in which new rows fade in and the others slide to their new positions. */
export function AnimatedList<Item extends { id: string }>({
  resetKey,
  ...listProps
}: AnimatedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const change = useRowChange(listProps.data.map((item) => item.id));
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [resetKey]);

  return (
    <RowChangeContext value={change}>
      <FlashList
        ref={listRef}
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
