import { openSqliteConnection } from "../../adapters/sqliteConnection";
import { listAccounts } from "../../services/accounts/accountRows";
import { signIn } from "../../services/accounts/session";
import type { DeviceContext } from "../../services/context";
import { openDatabase } from "../../services/database/openDatabase";
import { runTransaction } from "../../services/database/transaction";
import type { Adapters, AppPlatform, SqlConnection } from "../../types/adapters";
import { createDemoAccount, seedDemoData } from "../demo/seedDemoData";
import { seedGeneratedTasks } from "../demo/seedGeneratedTasks";
import { DEMO_PASSWORD, DEMO_USERNAMES } from "../demo/logins";
import { createStandIns } from "../standIns/createStandIns";
import { STAND_IN_VIEWS } from "../standIns/views";
import { createBrowserFileSystem } from "./browserFileSystem";
import { createBrowserFileExchange } from "./browserFileExchange";
import { browserSystem } from "./browserSystem";
import { readPreviewOptions, type PreviewOptions } from "./previewOptions";

async function seedAccounts(deviceContext: DeviceContext, options: PreviewOptions) {
  const languages =
    options.data === "demo" ? (["zh-CN", "en"] as const) : [options.account ?? "en"];
  for (const language of languages) {
    const context = await createDemoAccount(deviceContext, DEMO_USERNAMES[language]);
    if (options.data === "demo") await seedDemoData(context, language);
    else await seedGeneratedTasks(context, options.taskCount);

    if (language === options.account) {
      await signIn(context, { currentPassword: DEMO_PASSWORD, shouldStaySignedIn: true });
    }
  }
}

async function seedEmptyDatabase(adapters: Adapters, options: PreviewOptions) {
  const deviceContext = { adapters, database: await openDatabase(adapters.sqlite) };
  if ((await listAccounts(deviceContext)).length === 0) {
    await runTransaction(deviceContext, (context) => seedAccounts(context, options));
  }
  await deviceContext.database.destroy();
}

/** Also publishes the stand-ins as `window.standIns`, for browser tests and the console. */
export function createPreviewPlatform(): AppPlatform {
  const options = readPreviewOptions();
  const dataName = options.data === "generated" ? `generated-${options.taskCount}` : options.data;
  const sqlite = { openConnection: () => openSqliteConnection(`${dataName}.db`) };
  const fileSystem = createBrowserFileSystem(dataName);

  const { adapters, standIns } = createStandIns(
    {
      fileSystem,
      fileExchange: createBrowserFileExchange(fileSystem),
      system: browserSystem,
      sqlite: {
        async openConnection(): Promise<SqlConnection> {
          if (options.data !== "empty") await seedEmptyDatabase({ ...standIns, sqlite }, options);
          return sqlite.openConnection();
        },
      },
    },
    { startTime: options.now ? new Date(options.now) : new Date(), isClockRunning: true },
  );
  standIns.failures.setFailingNames(options.fail.split(","));
  Object.assign(window, { standIns });
  return { adapters, views: STAND_IN_VIEWS };
}
