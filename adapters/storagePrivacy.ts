import { requireNativeModule } from "expo";

/** Implemented in `modules/storage-privacy`, for iOS only. */
interface StoragePrivacyModule {
  excludeDirectoriesFromBackup(documentDirectoryNames: string[]): Promise<void>;
  disableHttpCache(): void;
}

export function getStoragePrivacyModule() {
  return requireNativeModule<StoragePrivacyModule>("StoragePrivacy");
}
