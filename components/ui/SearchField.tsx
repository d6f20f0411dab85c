import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

interface SearchFieldProps {
  label: string;
  /** The input is uncontrolled, except that an empty `searchText` clears it. */
  searchText: string;
  onChangeText: (searchText: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ searchText, onChangeText, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const isEmpty = searchText === "";
  useEffect(() => {
    if (isEmpty) inputRef.current?.clear();
  }, [isEmpty]);

  return (
    <TextField
      {...props}
      ref={inputRef}
      role="searchbox"
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      enterKeyHint="search"
      onChangeText={onChangeText}
      trailing={
        !isEmpty && (
          <IconButton
            icon={X}
            variant="plain"
            label={t("common.clearSearch")}
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
