import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
  type Mod,
} from "expo/config-plugins";
import { COLORS } from "../constants/design/tokens";

const COLOR_NAME = "colorAccent";

function createColorMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (config) => ({
    ...config,
    modResults: AndroidConfig.Colors.assignColorValue(config.modResults, {
      name: COLOR_NAME,
      value,
    }),
  });
}

/** Replaces AppCompat's teal in the time picker and in text selection handles. */
export const withAndroidAccentColor: ConfigPlugin = (config) => {
  config = withAndroidColors(config, createColorMod(COLORS.light.accent));
  config = withAndroidColorsNight(config, createColorMod(COLORS.dark.accent));
  return withAndroidStyles(config, (config) => ({
    ...config,
    modResults: AndroidConfig.Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  }));
};
