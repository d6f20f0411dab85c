import { useQuery } from "@tanstack/react-query";
import { usePlatform } from "../../contexts/PlatformContext";
import { loadCaptureParser } from "../../lib/capture/captureFields";

/** Loads the parser. Until it has loaded, the returned function returns undefined. */
export function useCaptureParser() {
  const { clock } = usePlatform().adapters;
  const { data: parseCaptureText } = useQuery({
    queryKey: ["capture", "parser"],
    queryFn: loadCaptureParser,
    staleTime: "static",
  });

  return function parseText(text: string, dismissedPhrases?: readonly string[]) {
    return parseCaptureText?.(text, clock.getNow(), dismissedPhrases);
  };
}
