import type { Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { FONT_FAMILY, TEXT_STYLES, type TextVariant } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { MAX_FONT_SCALE } from "./Text";
import { useRetainedText } from "./useRetainedText";

/** `maxLength` interrupts Chinese composition on iOS, so lengths are validated on submit. */
export interface InputProps extends Omit<TextInputProps, "maxLength"> {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A text input with no frame. Prefer `defaultValue`: rewriting `value` interrupts composition. */
export function Input({ label, variant = "body", style, ...props }: InputProps) {
  const colors = useColors();
  const retainedTextProps = useRetainedText(props, colors.text);
  // On iOS, a line height moves the text of a single-line input off center.
  const { lineHeight, ...textStyle } = TEXT_STYLES[variant];
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.hint}
      cursorColor={colors.accent}
      style={[
        styles.input,
        textStyle,
        props.multiline && { lineHeight },
        { color: colors.text },
        style,
      ]}
      {...props}
      {...retainedTextProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILY,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
