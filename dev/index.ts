// Must come first: it installs Fast Refresh in the browser.
import "@expo/metro-runtime";
import { registerApp } from "../components/root/registerApp";
import { createPreviewPlatform } from "./preview/createPreviewPlatform";
import { ignoreClicksAfterDrags } from "./preview/ignoreClicksAfterDrags";
import { loadFonts } from "./preview/loadFonts";

ignoreClicksAfterDrags();
void loadFonts().then(() => registerApp(createPreviewPlatform()));
