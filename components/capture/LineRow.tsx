import Calendar from "lucide-react-native/icons/calendar";
import Hash from "lucide-react-native/icons/hash";
import Repeat from "lucide-react-native/icons/repeat";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/design/tokens";
import { MAX_TITLE_LENGTH } from "../../constants/limits";
import { useDates } from "../../contexts/DateContext";
import { useCaptureParser } from "../../hooks/capture/useCaptureParser";
import type { LineReview, ReviewedLine } from "../../hooks/capture/useLineReview";
import type { ParsedCapture } from "../../lib/capture/parseCaptureText";
import { describeSchedule } from "../../lib/tasks/describeSchedule";
import { isRepeatKind } from "../../lib/tasks/schedule";
import { countCharacters } from "../../lib/text";
import { Badge } from "../ui/Badge";
import { Checkbox } from "../ui/Checkbox";
import { FieldError } from "../ui/FieldError";
import { Input } from "../ui/Input";
import { layout } from "../ui/layout";

/** What the line says besides its title, or why it cannot be a task. */
function LineDetails({ parsed }: { parsed: ParsedCapture }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { title, scheduleKind, priority, tags } = parsed;

  if (countCharacters(title) > MAX_TITLE_LENGTH) {
    return (
      <View style={styles.details}>
        <FieldError message={t("tasks.errors.titleTooLong")} />
      </View>
    );
  }
  if (!title || !(scheduleKind || priority || tags.length > 0)) return null;
  return (
    <View style={[layout.badgeGroup, styles.details]}>
      {scheduleKind && (
        <Badge
          tone="accent"
          icon={isRepeatKind(scheduleKind) ? Repeat : Calendar}
          label={describeSchedule(parsed, t, dates)}
        />
      )}
      {priority && <Badge dotColor={priority} label={t(`tasks.priorities.${priority}`)} />}
      {tags.map((path) => (
        <Badge key={path} icon={Hash} label={path} />
      ))}
    </View>
  );
}

interface LineRowProps {
  index: number;
  line: ReviewedLine;
  onChange: LineReview["updateLine"];
}

export const LineRow = memo(function LineRow({ index, line, onChange }: LineRowProps) {
  const { t } = useTranslation();
  const parseText = useCaptureParser();
  const parsed = parseText(line.text);
  const number = index + 1;

  return (
    <View style={styles.row}>
      <Checkbox
        shape="square"
        label={t("capture.lines.keepLine", { number })}
        isChecked={line.isSelected}
        onToggle={() => onChange(index, { isSelected: !line.isSelected })}
      />
      <View style={layout.fill}>
        <Input
          label={t("capture.lines.lineLabel", { number })}
          defaultValue={line.initialText}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          onChangeText={(text) => onChange(index, { text })}
          style={styles.input}
        />
        {parsed && <LineDetails parsed={parsed} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingRight: SPACING.md },
  input: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 11 },
  details: { marginTop: -SPACING.xs, marginBottom: SPACING.md, pointerEvents: "none" },
});
