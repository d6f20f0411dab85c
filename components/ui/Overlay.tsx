import { useIsFocused } from "expo-router";
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { TRANSITION_DURATION_MS } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { layout } from "./layout";
import { useBackButton } from "./useBackButton";

// Sheets and dialogs are drawn in the app's own view tree. React Native's `Modal` is a view
// controller on iOS, which cannot present a second one, and toasts would be hidden below it.

type Layers = Record<string, { content: ReactNode; isVisible: boolean }>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => {
  throw new Error("Overlay has no OverlayHost above it");
});

interface OverlayHostProps {
  children: ReactNode;
  /** Drawn above the overlays. */
  renderToast: (hasOverlay: boolean) => ReactNode;
}

/** Draws the mounted overlays above `children`, and hides what they cover from screen readers. */
export function OverlayHost({ children, renderToast }: OverlayHostProps) {
  const [layers, setLayers] = useState<Layers>({});
  const entries = Object.entries(layers);
  const topLayerId = entries.filter(([, layer]) => layer.isVisible).at(-1)?.[0];

  return (
    <SetLayersContext value={setLayers}>
      <View collapsable={false} aria-hidden={topLayerId !== undefined} style={layout.fill}>
        {children}
      </View>
      {entries.map(([layerId, { content, isVisible }]) => (
        <Animated.View
          key={layerId}
          aria-hidden={layerId !== topLayerId}
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
          style={[styles.layer, !isVisible && styles.hidden]}
        >
          {content}
        </Animated.View>
      ))}
      {renderToast(topLayerId !== undefined)}
    </SetLayersContext>
  );
}

interface OverlayProps {
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** Shows `children` over a scrim while it is mounted. They see the contexts of `OverlayHost`. */
export function Overlay({ onClose, children }: OverlayProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const setLayers = use(SetLayersContext);
  const layerId = useId();
  // A notification can open another screen. The overlay then waits, hidden, for its own.
  const isVisible = useIsFocused();

  useLayoutEffect(() => {
    const content = (
      <View onAccessibilityEscape={onClose} style={layout.fill}>
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </View>
    );
    setLayers((layers) => ({ ...layers, [layerId]: { content, isVisible } }));
  }, [children, colors, isVisible, layerId, onClose, setLayers, t]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers(({ [layerId]: _removed, ...layers }) => layers);
  }, [layerId, setLayers]);

  useBackButton(onClose);

  return null;
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, overflow: "hidden" },
  hidden: { display: "none" },
});
