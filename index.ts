import { createNativePlatform } from "./adapters/createNativePlatform";
import { registerApp } from "./components/root/registerApp";

registerApp(createNativePlatform());
