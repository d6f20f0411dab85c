import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read the local database. The default `networkMode` would pause them while offline.
      queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 30_000 },
      mutations: { networkMode: "always" },
    },
  });
}

/** Owns a query cache, and clears it on unmount, which is how signing out drops cached data. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
