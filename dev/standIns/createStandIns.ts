import type { Adapters } from "../../types/adapters";
import { createFakeCamera, createFakeTextRecognition } from "./camera";
import { createFakeClock } from "./clock";
import { webCrypto } from "./crypto";
import { createFailureSwitch } from "./failures";
import { createFakeModel } from "./model";
import { createFakeNotifications } from "./notifications";
import { createFakeSecureStore } from "./secureStore";
import { createFakeSpeech } from "./speech";

/** Lets the preview show a reply as it streams. */
const MODEL_CHUNK_DELAY_MS = 30;

/** The adapters that differ between the browser and Node. */
type HostAdapters = Pick<Adapters, "sqlite" | "fileSystem" | "fileExchange" | "system">;

interface ClockOptions {
  startTime: Date;
  isClockRunning: boolean;
}

/** Returns the `adapters` to hand to the app, and the `standIns` through which a test controls them. */
export function createStandIns<Host extends HostAdapters>(host: Host, clockOptions: ClockOptions) {
  const clock = createFakeClock(clockOptions.startTime, clockOptions.isClockRunning);
  const { model, modelClients, network } = createFakeModel(
    clockOptions.isClockRunning ? MODEL_CHUNK_DELAY_MS : 0,
  );
  const adapters = {
    ...host,
    clock,
    crypto: webCrypto,
    secureStore: createFakeSecureStore(host.fileSystem),
    notifications: createFakeNotifications(clock),
    speech: createFakeSpeech(),
    camera: createFakeCamera(),
    textRecognition: createFakeTextRecognition(),
    network,
    modelClients,
  };
  const failures = createFailureSwitch();
  return { adapters: failures.wrapAdapters(adapters), standIns: { ...adapters, failures, model } };
}
