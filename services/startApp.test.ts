import { createTestDevice } from "../tests/support/services";
import { startApp } from "./startApp";

test.each(["Camera", "ImagePicker", "DocumentPicker", "accounts/1"])(
  "deletes a file that was left in the cache directory %s",
  async (directoryName) => {
    const { adapters } = (await createTestDevice()).deviceContext;
    const uri = `${adapters.fileSystem.cacheDirectoryUri}/${directoryName}/file`;
    await adapters.fileSystem.writeFile(uri, "private");

    await startApp(adapters);

    expect(await adapters.fileSystem.getFileSize(uri)).toBeNull();
  },
);
