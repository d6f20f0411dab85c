export { FocusHistoryScreen as default } from "../../components/focus/FocusHistoryScreen";
