import { useEffect, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { useAccount } from "../../contexts/AccountContext";
import type { ServiceContext } from "../../services/context";

/** In memory only, because a request that fails must store nothing. Signing out drops the entry. */
const unsentTexts = new WeakMap<ServiceContext, string>();

/**
 * The text of the composer. When the chat is opened again, it holds what was typed or, failing
 * that, `unansweredText`.
 */
export function useQuestionDraft(unansweredText: string) {
  const { serviceContext } = useAccount();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(unsentTexts.get(serviceContext) ?? "");
  // The input is uncontrolled, so it is mounted again to show other text.
  const [inputKey, setInputKey] = useState(0);

  useEffect(() => {
    unsentTexts.set(serviceContext, text || unansweredText);
  }, [serviceContext, text, unansweredText]);

  function replaceText(nextText: string) {
    setText(nextText);
    setInputKey(inputKey + 1);
  }

  return { inputRef, inputKey, text, setText, replaceText };
}

export type QuestionDraft = ReturnType<typeof useQuestionDraft>;
