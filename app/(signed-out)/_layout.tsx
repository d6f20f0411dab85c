export { SignedOutLayout as default } from "../../components/root/SignedOutLayout";

export const unstable_settings = { anchor: "sign-in" };
