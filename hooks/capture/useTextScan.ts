import { useEffect, useRef, useState } from "react";
import { usePlatform } from "../../contexts/PlatformContext";
import { splitCaptureLines } from "../../lib/capture/captureFields";
import type { PickedFile } from "../../types/adapters/files";
import { useCaptureParser } from "./useCaptureParser";
import { useLineReview } from "./useLineReview";

export type ScanProblem = "denied" | "unavailable" | "noText" | "failed";
type ScanStatus = "requestingPermission" | "previewing" | "recognizing" | "reviewing" | ScanProblem;

/** The steps from the camera permission to reviewed lines. Every photo is deleted on unmount. */
export function useTextScan() {
  const { camera, textRecognition, fileSystem, fileExchange } = usePlatform().adapters;
  const [status, setStatus] = useState<ScanStatus>("requestingPermission");
  const [photo, setPhoto] = useState<PickedFile>();
  const review = useLineReview();
  // Preloads the parser. Badges that appeared after the lines would move them under a tap.
  useCaptureParser();
  const photoPromisesRef = useRef<Promise<PickedFile | null>[]>([]);

  useEffect(() => {
    if (status !== "requestingPermission") return;
    camera.requestPermission().then(
      (isAllowed) => setStatus(isAllowed ? "previewing" : "denied"),
      () => setStatus("unavailable"),
    );
  }, [camera, status]);

  useEffect(() => {
    const photoPromises = photoPromisesRef.current;
    return () => {
      // Promises also cover a photo that is still being written.
      const deletions = photoPromises.map((promise) =>
        promise.then((file) => file && fileSystem.deleteFile(file.uri)),
      );
      void Promise.allSettled(deletions);
    };
  }, [fileSystem]);

  async function recognizePhoto(photoPromise: Promise<PickedFile | null>) {
    photoPromisesRef.current.push(photoPromise);
    try {
      const nextPhoto = await photoPromise;
      if (!nextPhoto) return;
      setPhoto(nextPhoto);
      setStatus("recognizing");
      const lines = splitCaptureLines(
        (await textRecognition.recognizeLines(nextPhoto.uri)).join("\n"),
      );
      review.resetLines(lines);
      setStatus(lines.length > 0 ? "reviewing" : "noText");
    } catch {
      setStatus("failed");
    }
  }

  return {
    status,
    photo,
    review,
    recognizePhoto,
    pickPhoto: () => recognizePhoto(fileExchange.pickImage()),
    restartCamera: () => setStatus("requestingPermission"),
    reportCameraError: () => setStatus("unavailable"),
  };
}

export type TextScan = ReturnType<typeof useTextScan>;
