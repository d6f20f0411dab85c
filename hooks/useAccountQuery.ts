import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useEffect } from "react";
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

/** Loads the enabled queries that were invalidated, or never loaded, while they were disabled. */
function loadStaleQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries(
    { type: "active", predicate: (query) => query.isStaleByTime(Infinity) },
    { cancelRefetch: false },
  );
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
  const queryClient = useQueryClient();
  // `useIsFocused` would render the screen again each time that it is left or returned to.
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener("focus", () => loadStaleQueries(queryClient)),
    [navigation, queryClient],
  );

  return useQuery({
    queryKey,
    queryFn: () => read(serviceContext),
    enabled: () => isEnabled && navigation.isFocused(),
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
    ...options,
  });
}
