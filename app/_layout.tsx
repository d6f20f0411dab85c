export { RootLayout as default } from "../components/root/RootLayout";
export { CrashScreen as ErrorBoundary } from "../components/root/CrashScreen";
