export { ReplaceRecoveryCodeScreen as default } from "../../../components/accounts/ReplaceRecoveryCodeScreen";
