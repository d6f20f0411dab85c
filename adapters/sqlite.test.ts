import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import { sqliteAdapter } from "./sqlite";

const mockExcludeDirectories = jest.fn();
const nativeDatabase = { getAllAsync: jest.fn(), closeAsync: jest.fn() };

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireNativeModule: () => ({ excludeDirectoriesFromBackup: mockExcludeDirectories }),
}));

beforeEach(() => {
  jest.clearAllMocks();
  openDatabaseAsync.mockResolvedValue(nativeDatabase);
});

test("excludes the database and the attachments from backups on iOS only", async () => {
  await sqliteAdapter.openConnection();

  expect(mockExcludeDirectories.mock.calls).toEqual(
    Platform.OS === "ios" ? [[["SQLite", "data"]]] : [],
  );
});

test("passes a statement's parameters apart from its text", async () => {
  const connection = await sqliteAdapter.openConnection();

  await connection.executeQuery("select ?", ["'; --"]);

  expect(nativeDatabase.getAllAsync).toHaveBeenCalledWith("select ?", ["'; --"]);
});

test("rejects with the library's error if the database cannot be opened", async () => {
  openDatabaseAsync.mockRejectedValue(new Error("unable to open database file"));

  await expect(sqliteAdapter.openConnection()).rejects.toThrow("unable to open");
});

test("replaces U+0000, at which iOS would cut the text", async () => {
  const connection = await sqliteAdapter.openConnection();

  await connection.executeQuery("select ?, ?", ["before\0after", 1]);

  expect(nativeDatabase.getAllAsync).toHaveBeenCalledWith("select ?, ?", ["before\uFFFDafter", 1]);
});
