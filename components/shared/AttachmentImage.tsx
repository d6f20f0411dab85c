import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { useAttachmentDisplayUri } from "../../hooks/editor/noteQueries";
import type { Attachment } from "../../types/notes";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";

/** An inline image outside these ratios of width to height is cropped. */
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 5;

interface AttachmentImageProps {
  attachment: Attachment;
  size: "thumbnail" | "inline" | "fullScreen";
}

export function AttachmentImage({ attachment, size }: AttachmentImageProps) {
  const styles = useStyles();
  const { data: uri, isError } = useAttachmentDisplayUri(attachment);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View style={[layout.center, styles[size], size === "inline" && { aspectRatio }]}>
      {(isError || uri === failedUri) && <Icon icon={ImageOff} size={24} />}
      {uri !== undefined && uri !== failedUri && (
        <Image
          source={{ uri }}
          accessibilityLabel={attachment.fileName}
          contentFit={size === "fullScreen" ? "contain" : "cover"}
          // A disk cache would keep a copy outside the account's directory.
          cachePolicy="memory"
          onLoad={({ source }) =>
            setAspectRatio(
              Math.min(
                MAX_ASPECT_RATIO,
                Math.max(MIN_ASPECT_RATIO, source.width / source.height || 1),
              ),
            )
          }
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => {
  const frame = {
    overflow: "hidden",
    borderRadius: RADIUS.control,
    backgroundColor: colors.muted,
  } as const;
  return {
    thumbnail: { ...frame, width: 64, height: 64 },
    inline: { ...frame, width: "100%" },
    fullScreen: { flex: 1 },
  };
});
