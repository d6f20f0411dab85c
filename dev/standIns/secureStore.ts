import type { SecureStoreAdapter } from "../../types/adapters";
import type { FileSystemAdapter } from "../../types/adapters/files";

/** Keeps each secret in an unencrypted file, so that it survives a restart. */
export function createFakeSecureStore(fileSystem: FileSystemAdapter): SecureStoreAdapter {
  const getUri = (key: string) => `${fileSystem.dataDirectoryUri}-secrets/${key}`;
  return {
    async getSecret(key) {
      if ((await fileSystem.getFileSize(getUri(key))) === null) return null;
      return new TextDecoder().decode(await fileSystem.readBytes(getUri(key)));
    },
    setSecret: (key, value) => fileSystem.writeFile(getUri(key), value),
    deleteSecret: (key) => fileSystem.deleteFile(getUri(key)),
  };
}
