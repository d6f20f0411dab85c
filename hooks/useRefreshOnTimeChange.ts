import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDates } from "../contexts/DateContext";
import { useAppStateListener } from "./useAppStateListener";

/** Reloads every query at midnight, on a time zone change and on returning to the foreground. */
export function useRefreshOnTimeChange(): void {
  const queryClient = useQueryClient();
  const { today, timeZoneOffset } = useDates();

  useEffect(() => void queryClient.invalidateQueries(), [queryClient, today, timeZoneOffset]);
  useAppStateListener((status) => {
    if (status === "active") void queryClient.invalidateQueries();
  });
}
