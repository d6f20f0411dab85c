import { AppError } from "../../lib/AppError";
import { FatalErrorScreen } from "./FatalErrorScreen";

export function DatabaseErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <FatalErrorScreen
      titleKey="common.databaseErrorTitle"
      messageKey={error instanceof AppError ? error.messageKey : "common.errors.databaseUnreadable"}
      onRetry={onRetry}
    />
  );
}
