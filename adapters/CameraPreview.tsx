import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import type { CameraPreviewProps } from "../types/adapters/capture";

const JPEG_QUALITY = 0.8;

export function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: JPEG_QUALITY });
      if (!picture) throw new Error("takePictureAsync returned no picture");
      return { uri: picture.uri, fileName: "photo.jpg", mime: "image/jpeg" };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      mode="picture"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
