import { useState } from "react";
import { useWindowDimensions, type TextInputProps } from "react-native";

type RetainedTextProps = Pick<TextInputProps, "defaultValue" | "onChangeText">;

/**
 * When an input's text color or font scale changes, React Native writes a non-empty `defaultValue`
 * over the typed text. So the returned `defaultValue` becomes the typed text on such a change.
 */
export function useRetainedText(
  { defaultValue, onChangeText }: RetainedTextProps,
  textColor: string,
): RetainedTextProps {
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState(defaultValue);
  const [snapshot, setSnapshot] = useState({ defaultValue, textColor, fontScale, typedText });

  if (snapshot.defaultValue !== defaultValue) {
    setTypedText(defaultValue);
    setSnapshot({ defaultValue, textColor, fontScale, typedText: defaultValue });
  } else if (snapshot.textColor !== textColor || snapshot.fontScale !== fontScale) {
    setSnapshot({ defaultValue, textColor, fontScale, typedText });
  }

  return {
    // An empty `defaultValue` overwrites nothing, and `typedText` is stale after `clear()`.
    defaultValue: defaultValue ? snapshot.typedText : defaultValue,
    onChangeText(text) {
      setTypedText(text);
      onChangeText?.(text);
    },
  };
}
