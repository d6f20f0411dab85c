import CircleAlert from "lucide-react-native/icons/circle-alert";
import { View } from "react-native";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={layout.row}>
      <Icon icon={CircleAlert} size={14} color="danger" />
      <Text role="alert" variant="caption" color="danger" style={layout.shrink}>
        {message}
      </Text>
    </View>
  );
}
