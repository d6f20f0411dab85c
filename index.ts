import { preventAutoHideAsync } from "expo-splash-screen";
import { createNativePlatform } from "./adapters/createNativePlatform";
import { registerApp } from "./components/root/registerApp";

// The splash screen would hide at the first native view, which mounts before the database opens.
void preventAutoHideAsync();

registerApp(createNativePlatform());
