import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { Asset } from "expo-asset";
import { FONT_FAMILY } from "../../constants/design/tokens";

const FONT_MODULES = {
  400: Inter_400Regular,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
  800: Inter_800ExtraBold,
};

/** Registers the fonts that a native build embeds. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(FONT_MODULES).map(
    ([weight, fontModule]) =>
      new FontFace(FONT_FAMILY, `url("${Asset.fromModule(fontModule).uri}")`, { weight }),
  );
  for (const fontFace of await Promise.all(fontFaces.map((face) => face.load()))) {
    document.fonts.add(fontFace);
  }
}
