import { useState, type ReactNode } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/design/tokens";
import { ScreenScrollView } from "../ui/Screen";

interface ToolbarScrollViewProps {
  toolbar: ReactNode;
  children: ReactNode;
}

/** Keeps `toolbar` on the keyboard, and the cursor in `children` above both. */
export function ToolbarScrollView({ toolbar, children }: ToolbarScrollViewProps) {
  const { bottom } = useSafeAreaInsets();
  const [toolbarHeight, setToolbarHeight] = useState(0);
  return (
    <>
      <ScreenScrollView keyboardClearance={toolbarHeight - bottom + SPACING.xl}>
        {children}
      </ScreenScrollView>
      {toolbar && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setToolbarHeight(event.nativeEvent.layout.height)}
        >
          {toolbar}
        </KeyboardStickyView>
      )}
    </>
  );
}
