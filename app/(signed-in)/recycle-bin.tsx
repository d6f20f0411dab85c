export { RecycleBinScreen as default } from "../../components/tasks/RecycleBinScreen";
