import { render, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { createRef } from "react";
import { cameraAdapter } from "./camera";
import { CameraPreview } from "./CameraPreview";

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual("react").Component {
    render() {
      return null;
    }
  },
}));

function renderPreview(picture) {
  CameraView.prototype.takePictureAsync = jest.fn().mockResolvedValue(picture);
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<CameraPreview isTorchOn {...props} />);
  return props;
}

test.each([true, false])("returns %s when that is the permission's state", async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await cameraAdapter.requestPermission()).toBe(granted);
});

test("opens the back camera for pictures", () => {
  renderPreview();

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    facing: "back",
    mode: "picture",
    enableTorch: true,
  });
});

test("passes on the camera's events", () => {
  const { onReady, onError } = renderPreview();

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    onCameraReady: onReady,
    onMountError: onError,
  });
});

test("returns the picture as a JPEG file", async () => {
  const { ref } = renderPreview({ uri: "file:///cache/1.jpg" });

  expect(await ref.current.takePhoto()).toEqual({
    uri: "file:///cache/1.jpg",
    fileName: "photo.jpg",
    mime: "image/jpeg",
  });
});

test("rejects when the camera returns no picture", async () => {
  const { ref } = renderPreview(undefined);

  await expect(ref.current.takePhoto()).rejects.toThrow("no picture");
});
