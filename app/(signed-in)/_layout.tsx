export { SignedInLayout as default } from "../../components/root/SignedInLayout";

export const unstable_settings = { anchor: "(tabs)" };
