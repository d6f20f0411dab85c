import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { DateProvider } from "../../contexts/DateContext";
import { NotificationProvider } from "../../contexts/NotificationContext";
import { NotificationResponseProvider } from "../../contexts/NotificationResponseContext";
import { usePlatform } from "../../contexts/PlatformContext";
import { PreferencesProvider } from "../../contexts/PreferencesContext";
import { SessionProvider } from "../../contexts/SessionContext";
import { startApp, type StartupState } from "../../services/startApp";
import { layout } from "../ui/layout";
import { DatabaseErrorScreen } from "./DatabaseErrorScreen";
import { RootNavigator } from "./RootNavigator";

export function RootLayout() {
  const { adapters } = usePlatform();
  const [startup, setStartup] = useState<StartupState | { error: unknown } | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    void startApp(adapters).then(setStartup, (error: unknown) => setStartup({ error }));
  }, [adapters, attemptCount]);

  useEffect(() => {
    if (startup) hideSplashScreen();
  }, [startup]);

  // The splash screen is still showing.
  if (!startup) return null;

  if ("error" in startup) {
    return (
      <DatabaseErrorScreen
        error={startup.error}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    );
  }

  return (
    <GestureHandlerRootView style={layout.fill}>
      <KeyboardProvider>
        <PreferencesProvider initialPreferences={startup.preferences}>
          <DateProvider>
            <SessionProvider deviceContext={startup.deviceContext} initialAccount={startup.account}>
              <NotificationProvider>
                <NotificationResponseProvider>
                  <RootNavigator />
                </NotificationResponseProvider>
              </NotificationProvider>
            </SessionProvider>
          </DateProvider>
        </PreferencesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
