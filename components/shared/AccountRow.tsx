import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/design/tokens";
import { Avatar } from "../ui/Avatar";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface AccountRowProps {
  username: string;
  subtitle: string;
  onPress?: () => void;
}

export function AccountRow({ username, subtitle, onPress }: AccountRowProps) {
  const content = (
    <View style={styles.row}>
      <Avatar name={username} />
      <View style={layout.fill}>
        <Text variant="bodyStrong">{username}</Text>
        <Text variant="caption" color="hint">
          {subtitle}
        </Text>
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color="hint" />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable aria-label={`${username}, ${subtitle}`} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.md },
});
