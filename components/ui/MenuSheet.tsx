import type { LucideIcon } from "lucide-react-native";
import { DividedList } from "./Card";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A list of actions. The sheet closes when one is picked. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {items.map(({ isDestructive, onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            titleColor={isDestructive ? "danger" : undefined}
            onPress={() => {
              sheetProps.onClose();
              return onPress();
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
