export { TaskEditorScreen as default } from "../../../components/editor/TaskEditorScreen";
