import { useEffect, useMemo, useState } from "react";
import { TRANSITION_DURATION_MS } from "../../constants/design/tokens";

/** A larger change, such as a new page or filter, is not animated. */
const MAX_ANIMATED_ROW_COUNT = 8;

export interface ListItem {
  id: string;
}

export interface RowChange<Item extends ListItem = ListItem> {
  addedIds: string[];
  /** `index` is the row's position before the change. */
  removedRows: { item: Item; index: number }[];
}

function hasSameIds(first: readonly ListItem[], second: readonly ListItem[]): boolean {
  return first.length === second.length && first.every(({ id }, index) => id === second[index]?.id);
}

function describeChange<Item extends ListItem>(
  previousItems: readonly Item[],
  items: readonly Item[],
): RowChange<Item> | null {
  const previousIds = new Set(previousItems.map(({ id }) => id));
  const ids = new Set(items.map(({ id }) => id));
  const addedIds = [...ids].filter((id) => !previousIds.has(id));
  const removedRows = previousItems.flatMap((item, index) =>
    ids.has(item.id) ? [] : { item, index },
  );
  const isAnimated = addedIds.length + removedRows.length <= MAX_ANIMATED_ROW_COUNT;
  return isAnimated ? { addedIds, removedRows } : null;
}

/**
 * Returns the change of `items` that is being animated, and the items to render. For one
 * transition, those include the rows that were removed.
 */
export function useRowChange<Item extends ListItem>(items: readonly Item[]) {
  const [previousItems, setPreviousItems] = useState(items);
  const [change, setChange] = useState<RowChange<Item> | null>(null);
  if (items !== previousItems) {
    setPreviousItems(items);
    if (!hasSameIds(previousItems, items)) setChange(describeChange(previousItems, items));
  }

  useEffect(() => {
    if (!change) return;
    const timeoutId = setTimeout(() => setChange(null), TRANSITION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [change]);

  return useMemo(() => {
    const renderedItems = [...items];
    for (const { item, index } of change?.removedRows ?? []) renderedItems.splice(index, 0, item);
    return { change, renderedItems };
  }, [change, items]);
}
