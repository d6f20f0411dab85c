import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { PlatformContext } from "../../contexts/PlatformContext";
import type { AppPlatform } from "../../types/adapters";

/** Starts the app with the adapters and native views that an entry point hands in. */
export function registerApp(platform: AppPlatform): void {
  const routes = require.context("../../app");
  registerRootComponent(function App() {
    return (
      <PlatformContext value={platform}>
        <ExpoRoot context={routes} />
      </PlatformContext>
    );
  });
}
