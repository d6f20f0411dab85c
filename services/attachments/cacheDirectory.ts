import type { DeviceContext, ServiceContext } from "../context";

const ACCOUNTS_DIRECTORY_NAME = "accounts";
/** Where expo-camera, expo-image-picker and expo-document-picker write, on both platforms. */
const LIBRARY_DIRECTORY_NAMES = ["Camera", "ImagePicker", "DocumentPicker"];

/** Holds the account's exports and other temporary files. */
export function getAccountCacheUri({ adapters, accountId }: ServiceContext): string {
  return `${adapters.fileSystem.cacheDirectoryUri}/${ACCOUNTS_DIRECTORY_NAME}/${accountId}`;
}

/** Deletes every account's exports, and what an interrupted pick or scan left in the cache. */
export async function clearTemporaryFiles({ adapters }: DeviceContext): Promise<void> {
  const { fileSystem } = adapters;
  for (const directoryName of [ACCOUNTS_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    await fileSystem.deleteDirectory(`${fileSystem.cacheDirectoryUri}/${directoryName}`);
  }
}
