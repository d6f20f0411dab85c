import Check from "lucide-react-native/icons/check";
import { DividedList } from "./Card";
import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet } from "./Sheet";

interface Option<Value> extends Pick<
  ListRowProps,
  "title" | "subtitle" | "icon" | "iconColor" | "leading"
> {
  value: Value;
}

export interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => unknown;
  onClose: () => void;
}

/** A single choice. The sheet closes when an option is picked. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>) {
  const { options, selectedValue, onSelect, ...sheetProps } = props;
  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {options.map(({ value, ...rowProps }) => (
          <ListRow
            key={String(value)}
            {...rowProps}
            role="radio"
            aria-checked={value === selectedValue}
            trailing={value === selectedValue && <Icon icon={Check} color="accent" />}
            onPress={() => {
              props.onClose();
              return onSelect(value);
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
