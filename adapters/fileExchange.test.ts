import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { fromByteArray, toByteArray } from "react-native-quick-base64";
import { Platform } from "react-native";
import { fileExchangeAdapter } from "./fileExchange";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-quick-base64", () => ({
  fromByteArray: jest.fn(),
  toByteArray: jest.fn(),
}));

/** Makes the picker return a new file, at the path that it uses on the current platform. */
function mockPickedFile() {
  const file = Platform.select({
    ios: new File("file:///tmp/app.daylace-Inbox/notes"),
    android: new File(Paths.cache, "DocumentPicker", "notes"),
  });
  file.create({ intermediates: true, overwrite: true });
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: "notes" }] });
}

test.each([
  ["pickFile", getDocumentAsync],
  ["pickImage", launchImageLibraryAsync],
])("%s returns null when the user cancels", async (method, launchPicker) => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileExchangeAdapter[method]()).toBeNull();
});

test("asks for a local copy of a file of any type", async () => {
  getDocumentAsync.mockResolvedValue({ assets: null });

  await fileExchangeAdapter.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: "*/*",
    copyToCacheDirectory: Platform.OS === "android",
  });
});

test("gives a file with no MIME type the generic one", async () => {
  mockPickedFile();

  expect(await fileExchangeAdapter.pickFile()).toMatchObject({
    fileName: "notes",
    mime: "application/octet-stream",
  });
});

test("returns a file in the cache, which outlasts iOS's inbox", async () => {
  mockPickedFile();

  const { uri } = await fileExchangeAdapter.pickFile();

  expect(uri).toBe(`${Paths.cache.uri}DocumentPicker/notes`);
  expect(new File(uri).exists).toBe(true);
});

test("asks for images in a compatible format", async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: null });

  await fileExchangeAdapter.pickImage();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ["images"],
    preferredAssetRepresentationMode: "compatible",
  });
});

test("names an unnamed image after its URI", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "file:///cache/1.jpg", fileName: null }],
  });

  expect(await fileExchangeAdapter.pickImage()).toMatchObject({ fileName: "1.jpg" });
});

test("passes the MIME type to the share sheet", async () => {
  await fileExchangeAdapter.shareFile("file:///data/a.pdf", "application/pdf");

  expect(shareAsync).toHaveBeenCalledWith("file:///data/a.pdf", { mimeType: "application/pdf" });
});

test.each([
  ["encodeBase64", fromByteArray, new Uint8Array([251])],
  ["decodeBase64", toByteArray, "+w=="],
])("%s calls the native codec with its default alphabet", (method, convert, input) => {
  fileExchangeAdapter[method](input);

  expect(convert).toHaveBeenCalledWith(input);
});
