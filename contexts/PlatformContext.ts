import type { AppPlatform } from "../types/adapters";
import { createRequiredContext } from "./createRequiredContext";

export const [PlatformContext, usePlatform] = createRequiredContext<AppPlatform>("PlatformContext");
