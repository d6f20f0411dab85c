import { createStandIns } from "../standIns/createStandIns";
import { createNodeFileSystem } from "./nodeFileSystem";
import { createNodeSqlite } from "./nodeSqlite";
import { createRecordingSystem, createScriptedFileExchange } from "./recordingAdapters";

/** Tuesday, in local time. */
const START_TIME = "2027-01-12T09:00";

/** A device whose database and files are in `rootDirectory`, and whose clock stands still. */
export function createNodeDevice(
  rootDirectory: string,
  databasePath = `${rootDirectory}/daylace.db`,
) {
  const fileSystem = createNodeFileSystem(rootDirectory);
  return createStandIns(
    {
      sqlite: createNodeSqlite(databasePath),
      fileSystem,
      fileExchange: createScriptedFileExchange(fileSystem),
      system: createRecordingSystem(),
    },
    { startTime: new Date(START_TIME), isClockRunning: false },
  );
}
