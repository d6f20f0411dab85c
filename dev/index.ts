// Must come first: it installs Fast Refresh in the browser.
import "@expo/metro-runtime";
import { registerApp } from "../components/root/registerApp";
import { createPreviewPlatform } from "./preview/createPreviewPlatform";
import { loadFonts } from "./preview/loadFonts";

void loadFonts().then(() => registerApp(createPreviewPlatform()));
