import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useSession } from "../../contexts/SessionContext";
import { listAccounts } from "../../services/accounts/accountRows";

/** Reloads whenever its screen gets the focus. */
export function useAccounts() {
  const { deviceContext } = useSession();
  return useQuery({
    queryKey: ["accounts"],
    queryFn: () => listAccounts(deviceContext),
    enabled: useIsFocused(),
    staleTime: 0,
  });
}
