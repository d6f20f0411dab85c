import Mic from "lucide-react-native/icons/mic";
import Pause from "lucide-react-native/icons/pause";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { RADIUS, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import type { Dictation } from "../../hooks/capture/useDictation";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { useAnnouncement } from "../ui/useAnnouncement";

const PULSE_DURATION_MS = 800;

export function Transcript({ dictation: { text, language } }: { dictation: Dictation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[layout.center, styles.transcript]}>
      <Text
        variant={text ? "heading" : "body"}
        color={text ? "text" : "hint"}
        style={layout.centerText}
      >
        {text || t(`capture.voice.example.${language}`)}
      </Text>
    </View>
  );
}

function PulsingRing() {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withRepeat(withTiming(0.78, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);
  return <Animated.View style={[styles.ring, scaleStyle]} />;
}

export function RecordingControl({ dictation }: { dictation: Dictation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, text, isRecording } = dictation;
  const endedKey = text ? "ended" : "noSpeech";
  const hasStatusMessage =
    status === "starting" || status === "listening" || status === "interrupted";
  const statusMessage = t(`capture.voice.${hasStatusMessage ? status : endedKey}`);
  // An announcement during the recording would be transcribed.
  useAnnouncement(isRecording ? undefined : statusMessage);

  return (
    <View style={styles.control}>
      <View style={[layout.center, styles.buttonArea]}>
        {status === "listening" && <PulsingRing />}
        <IconButton
          variant="filled"
          diameter={64}
          icon={isRecording ? Pause : Mic}
          label={t(isRecording ? "capture.voice.pause" : "capture.voice.resume")}
          onPress={isRecording ? dictation.stopRecording : () => dictation.startRecording()}
        />
      </View>
      <Text variant="label" color={isRecording ? "accent" : "secondary"} style={layout.centerText}>
        {statusMessage}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  transcript: { minHeight: 96, padding: SPACING.md },
  control: { alignItems: "center", gap: SPACING.xs, paddingBottom: SPACING.lg },
  buttonArea: { width: 92, height: 92 },
  ring: {
    position: "absolute",
    inset: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
}));
