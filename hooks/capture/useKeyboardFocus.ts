import { useEffect, useRef, useState, type RefObject } from "react";
import { Keyboard, type TextInput } from "react-native";
import { TRANSITION_DURATION_MS } from "../../constants/design/tokens";

/** Whether the input at `inputRef` has the keyboard, which includes the keyboard's exit animation. */
export function useKeyboardFocus(inputRef: RefObject<TextInput | null>) {
  const [hasKeyboard, setHasKeyboard] = useState(false);
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    // Android's back button hides the keyboard and leaves the input focused.
    const subscription = Keyboard.addListener("keyboardDidHide", () => inputRef.current?.blur());
    return () => {
      subscription.remove();
      clearTimeout(timeoutIdRef.current);
    };
  }, [inputRef]);

  function markFocused() {
    clearTimeout(timeoutIdRef.current);
    setHasKeyboard(true);
  }

  function markBlurred() {
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(() => setHasKeyboard(false), TRANSITION_DURATION_MS);
  }

  return { hasKeyboard, focusProps: { onFocus: markFocused, onBlur: markBlurred } };
}
