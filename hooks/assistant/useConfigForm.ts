import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useAccount } from "../../contexts/AccountContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import { AppError } from "../../lib/AppError";
import { configInputSchema, type ConfigInput } from "../../lib/assistant/configInput";
import { ModelError } from "../../lib/assistant/ModelError";
import {
  deleteAssistantConfig,
  saveAssistantConfig,
  type AssistantConfig,
} from "../../services/assistant/config";
import { listModels, testConnection } from "../../services/assistant/endpointChecks";
import type { ProviderType } from "../../types/assistant";
import { useConfirmDiscard } from "../editor/useConfirmDiscard";
import { getFieldErrorMessage, setServiceError } from "../formErrors";
import { goBack } from "../navigation";
import { useRunAction } from "../useRunAction";
import { useRequestSignal } from "./useRequestSignal";

/** The outcome of contacting the endpoint. It holds only for the values in `inputJson`. */
interface CheckResult {
  inputJson: string;
  error?: ModelError;
}

/** Asks before the screen is left with `hasChanges`. The returned function leaves without asking. */
function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasChanges && !isClosing, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (isClosing) goBack();
  }, [isClosing]);

  return () => setIsClosing(true);
}

export function useConfigForm(config: AssistantConfig | null) {
  const { t } = useTranslation();
  const { serviceContext } = useAccount();
  const { requestConfirmation } = useFeedback();
  const { runAction } = useRunAction();
  const { createSignal } = useRequestSignal();
  const [checkResult, setCheckResult] = useState<CheckResult | null>(null);
  const [models, setModels] = useState<string[] | null>(null);

  const { providerType = "openaiCompatible", endpoint = "", model = "" } = config ?? {};
  const form = useForm<ConfigInput>({
    resolver: zodResolver(configInputSchema),
    defaultValues: { providerType, endpoint, model, apiKey: "" },
  });
  const values = useWatch({ control: form.control, compute: (input: ConfigInput) => input });
  const inputJson = JSON.stringify(values);
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  const inputByProviderRef = useRef<Partial<Record<ProviderType, ConfigInput>>>({});

  /** Each provider has its own fields, so that one's key is never sent to another's endpoint. */
  function selectProvider(providerType: ProviderType) {
    inputByProviderRef.current[values.providerType] = { ...values };
    const emptyInput = { providerType, endpoint: "", model: "", apiKey: "" };
    form.reset(inputByProviderRef.current[providerType] ?? emptyInput, { keepDefaultValues: true });
  }

  function showServiceError(error: unknown) {
    setServiceError(form, error);
    // The focus scrolls to the field, which can be off screen while the buttons are visible.
    if (error instanceof AppError && error.field === "endpoint") form.setFocus("endpoint");
  }

  async function checkEndpoint(sendRequest: (signal: AbortSignal) => Promise<void>) {
    const signal = createSignal();
    Keyboard.dismiss();
    form.clearErrors();
    setCheckResult(null);
    await sendRequest(signal).catch((error: unknown) => {
      if (signal.aborted) return;
      if (error instanceof ModelError) setCheckResult({ inputJson, error });
      else showServiceError(error);
    });
  }

  async function confirmAndDisableAssistant() {
    const isConfirmed = await requestConfirmation({
      title: t("assistant.settings.turnOffTitle"),
      message: t("assistant.settings.turnOffMessage"),
      confirmLabel: t("assistant.settings.turnOffConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(deleteAssistantConfig, { onSuccess: closeScreen });
  }

  return {
    control: form.control,
    values,
    checkResult: checkResult?.inputJson === inputJson ? checkResult : null,
    models,
    closeModels: () => setModels(null),
    confirmAndDisableAssistant,
    selectProvider,
    formErrorMessage: getFieldErrorMessage(form.formState.errors.root),
    setField(name: keyof ConfigInput, value: string) {
      form.setValue(name, value, { shouldDirty: true });
      form.clearErrors(name);
    },
    loadModels: () =>
      checkEndpoint(async (signal) =>
        setModels(await listModels(serviceContext, values, { signal })),
      ),
    testConfig: form.handleSubmit((input) =>
      checkEndpoint(async (signal) => {
        await testConnection(serviceContext, input, { signal });
        setCheckResult({ inputJson });
      }),
    ),
    saveConfig: form.handleSubmit((input) =>
      runAction((context) => saveAssistantConfig(context, input), {
        successMessage: t("assistant.settings.saved"),
        onSuccess: closeScreen,
        onError: showServiceError,
      }),
    ),
  };
}

export type ConfigForm = ReturnType<typeof useConfigForm>;
