import { Directory, File } from "expo-file-system";
import { pickDirectory, saveFile } from "./directoryExport";

jest.mock("expo-file-system", () => ({
  File: jest.fn(),
  Directory: Object.assign(jest.fn(), { pickDirectoryAsync: jest.fn() }),
}));

const SOURCE_URI = "file:///cache/backup.json";
const DIRECTORY_URI = "content://provider/tree/1";

function createEntry(uri, md5) {
  return Object.assign(Object.create(File.prototype), {
    uri,
    md5,
    name: "backup.json",
    delete: jest.fn(),
  });
}

/** The source's checksum is `source`. Copying it adds an entry whose checksum is `copyMd5`. */
function createFixture(copyMd5, entries = []) {
  const copiedFile = createEntry(`${DIRECTORY_URI}/document/2`, copyMd5);
  const source = {
    name: "backup.json",
    md5: "source",
    copy: jest.fn(async () => entries.push(copiedFile)),
  };
  const directory = { list: () => entries };
  File.mockImplementation(() => source);
  Directory.mockImplementation(() => directory);
  return { source, directory, copiedFile };
}

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "a pick that rejects with %s returns null",
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code });

    expect(await pickDirectory()).toBeNull();
  },
);

test("another failure of the picker is not taken for a cancellation", async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error("No activity"));

  await expect(pickDirectory()).rejects.toThrow("No activity");
});

test("copies into the directory without overwriting", async () => {
  const { source, directory } = createFixture("source");

  await saveFile(SOURCE_URI, DIRECTORY_URI);

  expect(source.copy).toHaveBeenCalledWith(directory);
});

test("rejects and deletes a copy whose checksum differs", async () => {
  const { copiedFile } = createFixture("truncated");

  await expect(saveFile(SOURCE_URI, DIRECTORY_URI)).rejects.toThrow("checksum");

  expect(copiedFile.delete).toHaveBeenCalled();
});

test("a failed copy keeps an earlier file of the same name", async () => {
  const earlierFile = createEntry(`${DIRECTORY_URI}/document/1`, "earlier");
  createFixture("source", [earlierFile]).source.copy.mockRejectedValue(new Error("Already exists"));

  await expect(saveFile(SOURCE_URI, DIRECTORY_URI)).rejects.toThrow("Already exists");

  expect(earlierFile.delete).not.toHaveBeenCalled();
});
