import { getDocumentAsync } from "expo-document-picker";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { fromByteArray, toByteArray } from "react-native-quick-base64";
import type { FileExchangeAdapter } from "../types/adapters/files";
import { pickDirectory, saveFile } from "./directoryExport";

export const fileExchangeAdapter: FileExchangeAdapter = {
  async pickFile() {
    // Providers report unreliable MIME types, so any file can be picked and its content decides.
    const { assets } = await getDocumentAsync({
      type: "*/*",
      // iOS hands over a temporary copy already. A second copy would leave that one behind.
      copyToCacheDirectory: Platform.OS === "android",
    });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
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
