import CameraOff from "lucide-react-native/icons/camera-off";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import ScanText from "lucide-react-native/icons/scan-text";
import TextSearch from "lucide-react-native/icons/text-search";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { usePlatform } from "../../contexts/PlatformContext";
import { useColors } from "../../contexts/ThemeContext";
import { useTextScan, type ScanProblem, type TextScan } from "../../hooks/capture/useTextScan";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Overlay } from "../ui/Overlay";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { StateMessage } from "../ui/StateMessage";
import { TextButton } from "../ui/TextButton";
import { useAnnouncement } from "../ui/useAnnouncement";
import { CameraViewfinder } from "./CameraViewfinder";
import { ScanReview, type ScanReviewProps } from "./ScanReview";

const PROBLEM_ICONS = {
  denied: CameraOff,
  unavailable: CameraOff,
  noText: TextSearch,
  failed: CircleAlert,
};

function ScanProblemMessage({ problem, scan }: { problem: ScanProblem; scan: TextScan }) {
  const { t } = useTranslation();
  const { system } = usePlatform().adapters;
  const title = t(`capture.camera.${problem}.title`);
  const isDenied = problem === "denied";
  useAnnouncement(title);

  return (
    <StateMessage
      icon={PROBLEM_ICONS[problem]}
      title={title}
      message={t(`capture.camera.${problem}.message`)}
    >
      {isDenied && (
        <Button label={t("common.openSettings")} onPress={() => system.openSettings()} />
      )}
      <Button
        variant={isDenied ? "plain" : "primary"}
        label={t("common.retry")}
        onPress={scan.restartCamera}
      />
      <Button variant="plain" label={t("capture.camera.pickPhoto")} onPress={scan.pickPhoto} />
    </StateMessage>
  );
}

function ScanStep(props: ScanReviewProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { scan } = props;

  switch (scan.status) {
    case "requestingPermission":
    case "previewing":
      return <CameraViewfinder scan={scan} />;
    case "recognizing":
      return (
        <StateMessage icon={ScanText} title={t("capture.camera.recognizing")}>
          <ActivityIndicator aria-hidden color={colors.accent} />
        </StateMessage>
      );
    case "reviewing":
      return <ScanReview {...props} />;
    default:
      return <ScanProblemMessage problem={scan.status} scan={scan} />;
  }
}

/** Photographs text, or picks a photo, and has the user review its lines. Open while it is mounted. */
export function CameraOverlay(props: Omit<ScanReviewProps, "scan">) {
  const { t } = useTranslation();
  const scan = useTextScan();
  const { discardLines } = scan.review;
  const isReviewing = scan.status === "reviewing";
  const requestClose = () => void discardLines(props.onClose);

  return (
    <Overlay onClose={requestClose}>
      <View role="dialog" aria-label={t("capture.camera.title")} style={layout.fill}>
        <Screen>
          <ScreenHeader
            title={t("capture.camera.title")}
            subtitle={isReviewing ? undefined : t("capture.camera.privacy")}
            onClose={requestClose}
          >
            {isReviewing && (
              <TextButton
                label={t("capture.camera.retake")}
                onPress={() => discardLines(scan.restartCamera)}
              />
            )}
          </ScreenHeader>
          <ScanStep scan={scan} {...props} />
        </Screen>
      </View>
    </Overlay>
  );
}
