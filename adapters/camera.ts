import { Camera } from "expo-camera";
import type { CameraAdapter } from "../types/adapters/capture";

export const cameraAdapter: CameraAdapter = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
