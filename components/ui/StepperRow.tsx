import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "./IconButton";
import { layout } from "./layout";
import { ListRow, type ListRowProps } from "./ListRow";
import { Text } from "./Text";

interface StepperRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => unknown;
}

export function StepperRow({ value, min, max, step = 1, onChange, ...rowProps }: StepperRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <View style={layout.row}>
          <IconButton
            icon={Minus}
            label={t("common.decrease", { label: rowProps.title })}
            isDisabled={value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
          />
          <Text variant="bodyStrong" aria-live="polite" style={styles.value}>
            {value}
          </Text>
          <IconButton
            icon={Plus}
            label={t("common.increase", { label: rowProps.title })}
            isDisabled={value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { minWidth: 24, textAlign: "center" } });
