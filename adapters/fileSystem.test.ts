import { Directory, File, FileMode } from "expo-file-system";
import { createFileSystemAdapter } from "./fileSystem";

jest.mock("expo-file-system", () => ({
  File: jest.fn(),
  Directory: jest.fn(),
  FileMode: { ReadOnly: "r", Append: "wa" },
  Paths: { document: { uri: "file:///documents/" }, cache: { uri: "file:///cache/" } },
}));

const URI = "file:///documents/data/a";

/** Makes the library return `file` for every URI. */
function createFixture(fileFields = {}) {
  const handle = { readBytes: jest.fn(), writeBytes: jest.fn(), close: jest.fn() };
  const file = {
    exists: true,
    size: 10,
    parentDirectory: { create: jest.fn() },
    create: jest.fn(),
    copy: jest.fn(),
    delete: jest.fn(),
    open: jest.fn(() => handle),
    ...fileFields,
  };
  File.mockImplementation(() => file);
  Directory.mockImplementation((parent, name) => ({ uri: `${parent.uri}${name}/`, exists: false }));
  return { adapter: createFileSystemAdapter(), file, handle };
}

test("gives directory URIs with no trailing slash", () => {
  expect(createFixture().adapter).toMatchObject({
    dataDirectoryUri: "file:///documents/data",
    cacheDirectoryUri: "file:///cache",
  });
});

test("reports a null size for a missing file, for which the library reports 0", async () => {
  expect(await createFixture({ exists: false, size: 0 }).adapter.getFileSize(URI)).toBeNull();
});

test.each(["writeFile", "copyFile"])("%s creates missing parent directories", async (method) => {
  const { adapter, file } = createFixture();

  await adapter[method](URI, URI);

  expect(file.parentDirectory.create).toHaveBeenCalledWith({
    intermediates: true,
    idempotent: true,
  });
});

test("rejects when the asynchronous copy fails", async () => {
  const { adapter } = createFixture({ copy: () => Promise.reject(new Error("ENOSPC")) });

  await expect(adapter.copyFile(URI, URI)).rejects.toThrow("ENOSPC");
});

test("appends without replacing the file", async () => {
  const { adapter, file } = createFixture();

  await adapter.appendFile(URI, "more");

  expect(file.open).toHaveBeenCalledWith(FileMode.Append);
  expect(file.create).not.toHaveBeenCalled();
});

test("writeFile replaces an existing file", async () => {
  const { adapter, file } = createFixture();

  await adapter.writeFile(URI, "text");

  expect(file.create).toHaveBeenCalledWith({ overwrite: true });
});

describe.each(["writeFile", "appendFile"])("%s", (method) => {
  test("writes text as UTF-8 through a file handle", async () => {
    const { adapter, handle } = createFixture();

    await adapter[method](URI, "周");

    expect([...handle.writeBytes.mock.lastCall[0]]).toEqual([0xe5, 0x91, 0xa8]);
  });

  test("closes the handle after a failed write", async () => {
    const { adapter, handle } = createFixture();
    handle.writeBytes.mockImplementation(() => {
      throw new Error("ENOSPC");
    });

    await expect(adapter[method](URI, new Uint8Array(1))).rejects.toThrow("ENOSPC");
    expect(handle.close).toHaveBeenCalled();
  });
});

test("limits a range to the end of the file", async () => {
  const { adapter, handle } = createFixture();

  await adapter.readBytes(URI, { offset: 8, length: 5 });

  expect(handle.offset).toBe(8);
  expect(handle.readBytes).toHaveBeenCalledWith(2);
});

test("closes the handle after a failed read", async () => {
  const { adapter, handle } = createFixture();
  handle.readBytes.mockImplementation(() => {
    throw new Error("EIO");
  });

  await expect(adapter.readBytes(URI, { offset: 0, length: 5 })).rejects.toThrow("EIO");
  expect(handle.close).toHaveBeenCalled();
});

test("does not delete a missing file, for which the library throws", async () => {
  const { adapter, file } = createFixture({ exists: false });

  await adapter.deleteFile(URI);

  expect(file.delete).not.toHaveBeenCalled();
});

test("lists no entries for a missing directory", async () => {
  expect(await createFixture().adapter.listEntryNames(URI)).toEqual([]);
});
