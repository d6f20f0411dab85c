import { getBackupStatus } from "../../services/backup/backupStatus";
import { getRestoreCopy } from "../../services/backup/restoreCopy";
import { useAccountQuery } from "../useAccountQuery";

export function useBackupStatus() {
  return useAccountQuery(["backup", "status"], getBackupStatus);
}

export function useRestoreCopy() {
  return useAccountQuery(["backup", "restoreCopy"], getRestoreCopy);
}
