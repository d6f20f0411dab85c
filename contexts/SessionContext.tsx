import { useMemo, useState, type ReactNode } from "react";
import type { DeviceContext } from "../services/context";
import type { Account } from "../types/accounts";
import { createRequiredContext } from "./createRequiredContext";

interface Session {
  deviceContext: DeviceContext;
  /** Null while nobody is signed in. */
  account: Account | null;
  setAccount: (account: Account | null) => void;
}

const [SessionContext, useSession] = createRequiredContext<Session>("SessionContext");

export { useSession };

interface SessionProviderProps {
  deviceContext: DeviceContext;
  initialAccount: Account | null;
  children: ReactNode;
}

export function SessionProvider({ deviceContext, initialAccount, children }: SessionProviderProps) {
  const [account, setAccount] = useState(initialAccount);
  const session = useMemo(() => ({ deviceContext, account, setAccount }), [deviceContext, account]);
  return <SessionContext value={session}>{children}</SessionContext>;
}
