export { ImportScreen as default } from "../../components/spreadsheet/ImportScreen";
