import { getAccountUsage } from "../../services/accounts/accountUsage";
import { useAccountQuery } from "../useAccountQuery";

export function useAccountUsage() {
  return useAccountQuery(["accounts", "usage"], getAccountUsage);
}
