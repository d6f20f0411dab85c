export { AccountPickerScreen as default } from "../../components/accounts/AccountPickerScreen";
