export { ChangePasswordScreen as default } from "../../../components/accounts/ChangePasswordScreen";
