import type { ServiceContext } from "../services/context";
import type { Account } from "../types/accounts";
import { createRequiredContext } from "./createRequiredContext";

export const [AccountContext, useAccount] = createRequiredContext<{
  account: Account;
  serviceContext: ServiceContext;
}>("AccountContext");
