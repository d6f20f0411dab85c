export { AssistantSettingsScreen as default } from "../../../components/assistant/AssistantSettingsScreen";
