import type { NativeViews } from "../../types/adapters";
import { NoteCameraPreview } from "./NoteCameraPreview";
import { TextTimePicker } from "./TextTimePicker";

export const STAND_IN_VIEWS: NativeViews = {
  SystemTimePicker: TextTimePicker,
  CameraPreview: NoteCameraPreview,
};
