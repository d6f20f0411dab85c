export { TagsScreen as default } from "../../components/tags/TagsScreen";
