import { useEffect, useImperativeHandle } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/ui/Card";
import { layout } from "../../components/ui/layout";
import { Text } from "../../components/ui/Text";
import { SPACING } from "../../constants/design/tokens";
import { usePlatform } from "../../contexts/PlatformContext";
import type { CameraPreviewProps } from "../../types/adapters/capture";
import { NOTE_LINES } from "./camera";

/** A PNG of one pixel. */
const PHOTO_BASE64 =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGN49OIDAAVqAru/zcVKAAAAAElFTkSuQmCC";

export function NoteCameraPreview({ ref, onReady }: CameraPreviewProps) {
  const { fileSystem, crypto } = usePlatform().adapters;
  useEffect(() => onReady(), [onReady]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const uri = `${fileSystem.cacheDirectoryUri}/Camera/${crypto.createId()}.png`;
      const bytes = Uint8Array.from(atob(PHOTO_BASE64), (character) => character.charCodeAt(0));
      await fileSystem.writeFile(uri, bytes);
      return { uri, fileName: "photo.png", mime: "image/png" };
    },
  }));

  return (
    <View style={[StyleSheet.absoluteFill, layout.center]}>
      <Card style={styles.note}>
        {NOTE_LINES.map((line) => (
          <Text key={line}>{line}</Text>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.md, padding: SPACING.xl, transform: [{ rotate: "-3deg" }] },
});
