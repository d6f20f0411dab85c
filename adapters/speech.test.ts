import { requireNativeModule } from "expo";
import { ExpoSpeechRecognitionModule as library } from "expo-speech-recognition";
import { Platform } from "react-native";
import { speechAdapter } from "./speech";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));
jest.mock("expo-speech-recognition", () => ({ ExpoSpeechRecognitionModule: {} }));

const listeners = new Map();

function installModels(locales) {
  requireNativeModule.mockReturnValue({
    hasSpeechModel: async (locale) => locales.includes(locale),
  });
  // On iOS, the library lists every supported locale as installed.
  const installedLocales = Platform.OS === "ios" ? ["zh-CN", "en-US"] : locales;
  library.getSupportedLocales = async () => ({ installedLocales });
}

async function startRecognition() {
  const controller = new AbortController();
  const onTranscript = jest.fn();
  const outcome = speechAdapter.recognizeSpeech({
    language: "zh-CN",
    signal: controller.signal,
    onStart: jest.fn(),
    onTranscript,
  });
  await new Promise((resolve) => setTimeout(resolve));
  return { controller, onTranscript, outcome };
}

function emitEvent(name, event) {
  listeners.get(name)(event);
}

const CHINESE_LOCALE = Platform.select({ ios: "zh-CN", android: "cmn-Hans-CN" });

beforeEach(() => {
  listeners.clear();
  jest.spyOn(Platform, "Version", "get").mockReturnValue(33);
  Object.assign(library, {
    start: jest.fn(),
    abort: jest.fn(),
    requestMicrophonePermissionsAsync: async () => ({ granted: true }),
    addListener(name, listener) {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
  });
  installModels([CHINESE_LOCALE]);
});

test("starts on the device, with partial results and the platform's locale", async () => {
  await startRecognition();

  expect(library.start).toHaveBeenCalledWith({
    lang: CHINESE_LOCALE,
    requiresOnDeviceRecognition: true,
    interimResults: true,
    continuous: true,
    maxAlternatives: 1,
  });
});

test("does not record without the language's on-device model", async () => {
  installModels(["en-US"]);

  const { outcome } = await startRecognition();

  expect(await outcome).toBe("unavailable");
  expect(library.start).not.toHaveBeenCalled();
});

test("requires API level 33 on Android only", async () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(32);

  await startRecognition();

  expect(library.start).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test("does not record without the microphone permission", async () => {
  library.requestMicrophonePermissionsAsync = async () => ({ granted: false });

  const { outcome } = await startRecognition();

  expect(await outcome).toBe("denied");
  expect(library.start).not.toHaveBeenCalled();
});

test("replaces partial results and accumulates final ones", async () => {
  const { onTranscript } = await startRecognition();
  emitEvent("start");

  emitEvent("result", { results: [{ transcript: "明" }], isFinal: false });
  emitEvent("result", { results: [{ transcript: "明天" }], isFinal: true });
  emitEvent("result", { results: [{ transcript: " 交房租" }], isFinal: false });

  expect(onTranscript.mock.calls.flat()).toEqual(["明", "明天", "明天交房租"]);
});

test.each([
  ["not-allowed", "denied"],
  ["service-not-allowed", "unavailable"],
  ["language-not-supported", "unavailable"],
  ["network", "unavailable"],
  ["no-speech", "ended"],
  ["speech-timeout", "ended"],
  ["interrupted", "interrupted"],
  ["audio-capture", "interrupted"],
  ["busy", "interrupted"],
])("maps the error %s to %s", async (error, expectedOutcome) => {
  const { outcome } = await startRecognition();

  emitEvent("error", { error });

  expect(await outcome).toBe(expectedOutcome);
});

test("releases the microphone and its listeners when it is aborted", async () => {
  const { controller } = await startRecognition();

  controller.abort();

  expect(library.abort).toHaveBeenCalledTimes(1);
  expect(listeners.size).toBe(0);
});

test("ignores the last events of an aborted recording", async () => {
  await startRecognition();

  emitEvent("error", { error: "aborted" });
  emitEvent("end");

  expect(library.abort).not.toHaveBeenCalled();
});
