import Camera from "lucide-react-native/icons/camera";
import Flashlight from "lucide-react-native/icons/flashlight";
import ImageIcon from "lucide-react-native/icons/image";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SCREEN_MARGIN, SPACING } from "../../constants/design/tokens";
import { usePlatform } from "../../contexts/PlatformContext";
import { createStyleHook } from "../../contexts/ThemeContext";
import type { TextScan } from "../../hooks/capture/useTextScan";
import type { CameraPreviewHandle } from "../../types/adapters/capture";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";

/** Clockwise from the top left. */
const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

export function CameraViewfinder({ scan }: { scan: TextScan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { CameraPreview } = usePlatform().views;
  const cameraRef = useRef<CameraPreviewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto() {
    if (cameraRef.current) await scan.recognizePhoto(cameraRef.current.takePhoto());
  }

  return (
    <View style={[styles.container, { paddingBottom: bottom + SPACING.lg }]}>
      <View style={styles.frame}>
        {scan.status === "previewing" && (
          <CameraPreview
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={scan.reportCameraError}
          />
        )}
        {CORNER_POSITIONS.map((position, index) => (
          <View
            key={index}
            style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]}
          />
        ))}
      </View>
      <Text variant="caption" color="secondary" style={layout.centerText}>
        {t("capture.camera.hint")}
      </Text>
      <View style={styles.controls}>
        <IconButton
          icon={ImageIcon}
          label={t("capture.camera.pickPhoto")}
          onPress={scan.pickPhoto}
        />
        <IconButton
          variant="filled"
          diameter={72}
          icon={Camera}
          label={t("capture.camera.takePhoto")}
          isDisabled={!isReady}
          onPress={takePhoto}
        />
        <IconButton
          variant={isTorchOn ? "active" : "outlined"}
          icon={Flashlight}
          label={t(isTorchOn ? "capture.camera.torchOff" : "capture.camera.torchOn")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1, gap: SPACING.lg, paddingTop: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
  frame: { flex: 1, overflow: "hidden", borderRadius: RADIUS.sheet, backgroundColor: colors.toast },
  corner: {
    position: "absolute",
    width: 28,
    height: 28,
    margin: SPACING.lg,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: RADIUS.control,
    borderColor: colors.onToast,
  },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
}));
