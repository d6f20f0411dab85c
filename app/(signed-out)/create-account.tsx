export { CreateAccountScreen as default } from "../../components/accounts/CreateAccountScreen";
