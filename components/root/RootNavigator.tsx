import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { use } from "react";
import { COLORS, type ColorScheme } from "../../constants/design/tokens";
import { useSession } from "../../contexts/SessionContext";
import { ColorSchemeContext } from "../../contexts/ThemeContext";

function createNavigationTheme(scheme: ColorScheme) {
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: COLORS[scheme].background } };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme("light"),
  dark: createNavigationTheme("dark"),
};

/** An account's routes exist only while it is signed in, so no link can reach them earlier. */
export function RootNavigator() {
  const { account } = useSession();
  const scheme = use(ColorSchemeContext);

  return (
    <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={account !== null}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={account === null}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
