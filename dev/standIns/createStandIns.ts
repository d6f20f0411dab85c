import type { Adapters } from "../../types/adapters";
import { createFakeCamera, createFakeTextRecognition } from "./camera";
import { createFakeClock } from "./clock";
import { webCrypto } from "./crypto";
import { createFailureSwitch } from "./failures";
import { createFakeNotifications } from "./notifications";
import { createFakeSecureStore } from "./secureStore";
import { createFakeSpeech } from "./speech";

/** The adapters that differ between the browser and Node. */
type HostAdapters = Pick<Adapters, "sqlite" | "fileSystem" | "fileExchange" | "system">;

interface ClockOptions {
  startTime: Date;
  isClockRunning: boolean;
}

/** Returns the `adapters` to hand to the app, and the `standIns` through which a test controls them. */
export function createStandIns<Host extends HostAdapters>(host: Host, clockOptions: ClockOptions) {
  const clock = createFakeClock(clockOptions.startTime, clockOptions.isClockRunning);
  const adapters = {
    ...host,
    clock,
    crypto: webCrypto,
    secureStore: createFakeSecureStore(host.fileSystem),
    notifications: createFakeNotifications(clock),
    speech: createFakeSpeech(),
    camera: createFakeCamera(),
    textRecognition: createFakeTextRecognition(),
  };
  const failures = createFailureSwitch();
  return { adapters: failures.wrapAdapters(adapters), standIns: { ...adapters, failures } };
}
