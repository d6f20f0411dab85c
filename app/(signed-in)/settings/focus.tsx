export { FocusSettingsScreen as default } from "../../../components/focus/FocusSettingsScreen";
