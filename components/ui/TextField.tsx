import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";

export interface TextFieldProps extends InputProps {
  /** Leaves `label` to screen readers and the placeholder. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { isLabelHidden, hint, errorMessage, icon, trailing, style, ...inputProps } = props;
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="secondary">
          {props.label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        {icon && <Icon icon={icon} size={18} color="hint" />}
        <Input
          placeholder={isLabelHidden ? props.label : undefined}
          {...inputProps}
          style={[styles.input, !trailing && styles.inputEnd, style]}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <FieldError message={errorMessage} />
      {!!hint && !errorMessage && (
        <Text variant="caption" color="hint">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 11 },
  inputEnd: { paddingRight: SPACING.md },
}));
