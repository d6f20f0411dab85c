export { TaskDetailScreen as default } from "../../../components/detail/TaskDetailScreen";
