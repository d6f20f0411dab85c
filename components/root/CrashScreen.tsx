import { reloadAppAsync } from "expo";
import { FatalErrorScreen } from "./FatalErrorScreen";

/** Retrying reloads the app, which also closes the database before it is opened again. */
export function CrashScreen() {
  return (
    <FatalErrorScreen
      titleKey="common.crash.title"
      messageKey="common.crash.message"
      onRetry={() => reloadAppAsync()}
    />
  );
}
