import { router } from "expo-router";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useSession } from "../../contexts/SessionContext";
import { useServiceForm } from "../../hooks/useServiceForm";
import { signInSchema } from "../../lib/accounts/accountInput";
import { signIn } from "../../services/accounts/session";
import type { Account } from "../../types/accounts";
import { PasswordField } from "../shared/FormField";
import { Button } from "../ui/Button";
import { FieldError } from "../ui/FieldError";
import { SwitchRow } from "../ui/SwitchRow";
import { TextButton } from "../ui/TextButton";

export function SignInForm({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { deviceContext, setAccount } = useSession();
  const accountId = account.id;
  const { control, submitForm, isSubmitting, formErrorMessage } = useServiceForm(
    signInSchema,
    { currentPassword: "", shouldStaySignedIn: account.shouldStaySignedIn },
    async (input) => setAccount(await signIn({ ...deviceContext, accountId }, input)),
  );

  return (
    <View style={styles.form}>
      <PasswordField
        control={control}
        name="currentPassword"
        label={t("accounts.password")}
        isLabelHidden
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Controller
        control={control}
        name="shouldStaySignedIn"
        render={({ field }) => (
          <SwitchRow
            title={t("accounts.staySignedIn")}
            titleColor="secondary"
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FieldError message={formErrorMessage} />
      <Button label={t("accounts.signIn")} isLoading={isSubmitting} onPress={submitForm} />
      <TextButton
        label={t("accounts.forgotPassword")}
        onPress={() => router.navigate({ pathname: "/reset-password", params: { accountId } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 2, marginBottom: -SPACING.sm } });
