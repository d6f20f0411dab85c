import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getFieldErrorMessage } from "../../hooks/formErrors";
import { IconButton } from "../ui/IconButton";
import { TextField, type TextFieldProps } from "../ui/TextField";

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [initialValue] = useState<string>(value);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      ref={ref}
      defaultValue={initialValue}
      onChangeText={onChange}
      errorMessage={getFieldErrorMessage(fieldState.error)}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      autoComplete="current-password"
      {...props}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? "accounts.hidePassword" : "accounts.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
