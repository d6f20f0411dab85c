import Mic from "lucide-react-native/icons/mic";
import ScanText from "lucide-react-native/icons/scan-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLineActions, type CapturedLines } from "../../hooks/capture/useLineActions";
import type { BodyEditor } from "../../hooks/editor/useBodyEditor";
import { IconButton } from "../ui/IconButton";
import { CameraOverlay } from "./CameraOverlay";
import { VoiceSheet } from "./VoiceSheet";

/** The voice and camera buttons of the editor's toolbar. */
export function EditorCaptureButtons({ bodyEditor }: { bodyEditor: BodyEditor }) {
  const { t } = useTranslation();
  const { createTasks } = useLineActions({});
  const [openSource, setOpenSource] = useState<"voice" | "camera" | null>(null);
  const closeSource = () => setOpenSource(null);

  async function fillEditor({ lines, photo }: CapturedLines) {
    bodyEditor.insertScannedText(lines.join("\n"));
    if (photo) await bodyEditor.attachFile(photo);
    return true;
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon={Mic}
        label={t("capture.voice.title")}
        onPress={() => setOpenSource("voice")}
      />
      <IconButton
        variant="plain"
        icon={ScanText}
        label={t("capture.camera.title")}
        onPress={() => setOpenSource("camera")}
      />
      {openSource === "voice" && (
        <VoiceSheet onText={bodyEditor.insertDictatedText} onClose={closeSource} />
      )}
      {openSource === "camera" && (
        <CameraOverlay onFillTask={fillEditor} onCreateTasks={createTasks} onClose={closeSource} />
      )}
    </>
  );
}
