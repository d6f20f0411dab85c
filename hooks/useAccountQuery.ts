import { keepPreviousData, useQuery, type QueryKey } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useAccount } from "../contexts/AccountContext";
import type { ServiceContext } from "../services/context";

interface AccountQueryOptions {
  /** Shows the previous key's data while the next key loads, as when searching or paging. */
  shouldKeepPreviousData?: boolean;
  isEnabled?: boolean;
  refetchInterval?: number;
  staleTime?: "static";
  gcTime?: number;
}

/**
 * Reads through a service. Every write invalidates every query; those of a screen that is not
 * focused reload when it gets the focus.
 */
export function useAccountQuery<Data>(
  queryKey: QueryKey,
  read: (context: ServiceContext) => Promise<Data>,
  { shouldKeepPreviousData, isEnabled = true, ...options }: AccountQueryOptions = {},
) {
  const { serviceContext } = useAccount();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey,
    queryFn: () => read(serviceContext),
    enabled: isEnabled && isFocused,
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
    ...options,
  });
}
