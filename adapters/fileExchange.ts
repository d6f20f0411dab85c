import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { fromByteArray, toByteArray } from "react-native-quick-base64";
import type { FileExchangeAdapter } from "../types/adapters/files";
import { pickDirectory, saveFile } from "./directoryExport";

/** iOS deletes a file in its inbox after about a minute, and a large restore takes longer. */
async function moveInboxFileToCache(uri: string): Promise<string> {
  // The picker's own cache directory, which the app clears at each start.
  const directory = new Directory(Paths.cache, "DocumentPicker");
  directory.create({ idempotent: true });
  const file = new File(uri);
  await file.move(directory, { overwrite: true });
  return file.uri;
}

export const fileExchangeAdapter: FileExchangeAdapter = {
  async pickFile() {
    // Providers report unreliable MIME types, so any file can be picked and its content decides.
    const { assets } = await getDocumentAsync({
      type: "*/*",
      // iOS makes its own copy, in the app's inbox directory.
      copyToCacheDirectory: Platform.OS === "android",
    });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: Platform.OS === "ios" ? await moveInboxFileToCache(asset.uri) : asset.uri,
      fileName: asset.name,
      mime: asset.mimeType ?? "application/octet-stream",
    };
  },

  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      // Asks iOS for JPEG in place of HEIC, which older Android phones cannot show after a restore.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      fileName: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf("/") + 1),
      mime: asset.mimeType ?? "image/jpeg",
    };
  },

  pickDirectory,
  saveFile,
  shareFile: (uri, mime) => shareAsync(uri, { mimeType: mime }),
  encodeBase64: fromByteArray,
  decodeBase64: toByteArray,
};
