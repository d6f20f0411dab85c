export { GraphScreen as default } from "../../../components/graph/GraphScreen";
