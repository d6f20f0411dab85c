import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ConfigForm } from "../../hooks/assistant/useConfigForm";
import { getFieldErrorMessage } from "../../hooks/formErrors";
import { findEndpointOrigin } from "../../lib/assistant/endpoint";
import { PROVIDER_TYPES, type ProviderType } from "../../types/assistant";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Text } from "../ui/Text";
import { TextField, type TextFieldProps } from "../ui/TextField";
import { ModelListSheet } from "./ModelListSheet";

/** An example with a `serviceName` is a real address, which one tap fills in. */
const EXAMPLE_ENDPOINTS: Record<ProviderType, { url: string; serviceName?: string }> = {
  openaiCompatible: { url: "https://api.deepseek.com", serviceName: "DeepSeek" },
  ollama: { url: "http://192.168.1.20:11434" },
  gemini: { url: "https://generativelanguage.googleapis.com", serviceName: "Google" },
};

interface FieldProps {
  form: ConfigForm;
}

/** These fields hold ASCII, so a controlled value interrupts no composition. */
function ConfigField({
  form,
  name,
  ...props
}: FieldProps & TextFieldProps & { name: "endpoint" | "apiKey" | "model" }) {
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      value={value}
      onChangeText={(text) => form.setField(name, text)}
      errorMessage={getFieldErrorMessage(fieldState.error)}
      {...props}
    />
  );
}

export function ProviderField({ form }: FieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.labeledControl}>
      <Text variant="label" color="secondary">
        {t("assistant.settings.provider")}
      </Text>
      <SegmentedControl
        options={PROVIDER_TYPES.map((value) => ({
          value,
          label: t(`assistant.providers.${value}`),
        }))}
        selectedValue={form.values.providerType}
        onSelect={form.selectProvider}
      />
    </View>
  );
}

export function EndpointField({ form }: FieldProps) {
  const { t } = useTranslation();
  const { providerType, endpoint } = form.values;
  const { url, serviceName } = EXAMPLE_ENDPOINTS[providerType];
  return (
    <View>
      <ConfigField
        form={form}
        name="endpoint"
        label={t("assistant.settings.endpoint")}
        hint={t(`assistant.settings.endpointHints.${providerType}`)}
        placeholder={url}
        inputMode="url"
      />
      {endpoint === "" && !!serviceName && (
        <View style={layout.chipGroup}>
          <Chip
            label={t("assistant.settings.useEndpoint", { name: serviceName })}
            onPress={() => form.setField("endpoint", url)}
          />
        </View>
      )}
    </View>
  );
}

/** `keyOrigin` is the origin of the stored key, which the field never shows. */
export function KeyField({ form, keyOrigin }: FieldProps & { keyOrigin: string | null }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const { providerType, endpoint, apiKey } = form.values;
  const hasUsableKey =
    keyOrigin !== null && keyOrigin === findEndpointOrigin(providerType, endpoint);
  const emptyPlaceholder = providerType === "ollama" ? "keyOptional" : "keyPlaceholder";

  return (
    <ConfigField
      form={form}
      name="apiKey"
      label={t("assistant.settings.key")}
      placeholder={t(`assistant.settings.${hasUsableKey ? "keySaved" : emptyPlaceholder}`)}
      hint={
        keyOrigin && !hasUsableKey && !apiKey
          ? t("assistant.settings.keyOtherOrigin", { origin: keyOrigin })
          : t("assistant.settings.keyHint")
      }
      secureTextEntry={!isVisible}
      trailing={
        apiKey !== "" && (
          <IconButton
            variant="plain"
            icon={isVisible ? EyeOff : Eye}
            label={t(isVisible ? "assistant.settings.hideKey" : "assistant.settings.showKey")}
            onPress={() => setIsVisible(!isVisible)}
          />
        )
      }
    />
  );
}

export function ModelField({ form }: FieldProps) {
  const { t } = useTranslation();
  return (
    <>
      <ConfigField
        form={form}
        name="model"
        label={t("assistant.settings.model")}
        placeholder={t("assistant.settings.modelPlaceholder")}
        trailing={
          <Button
            variant="plain"
            isCompact
            label={t("assistant.settings.chooseModel")}
            onPress={form.loadModels}
          />
        }
      />
      {form.models && (
        <ModelListSheet
          models={form.models}
          selectedModel={form.values.model}
          onSelect={(model) => form.setField("model", model)}
          onClose={form.closeModels}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ labeledControl: { gap: 6 } });
