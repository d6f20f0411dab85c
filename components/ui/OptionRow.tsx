import type { LucideIcon } from "lucide-react-native";
import { useState } from "react";
import { ListRow } from "./ListRow";
import { OptionSheet, type OptionSheetProps } from "./OptionSheet";

interface OptionRowProps<Value> extends Omit<OptionSheetProps<Value>, "onClose"> {
  icon?: LucideIcon;
}

/** A row that shows the selected option, and opens a sheet to change it. */
export function OptionRow<Value>({ icon, ...sheetProps }: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, selectedValue } = sheetProps;
  const selectedOption = options.find((option) => option.value === selectedValue);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={selectedOption?.title}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
