import Bold from "lucide-react-native/icons/bold";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import Code from "lucide-react-native/icons/code";
import Hash from "lucide-react-native/icons/hash";
import Heading from "lucide-react-native/icons/heading";
import List from "lucide-react-native/icons/list";
import ListTodo from "lucide-react-native/icons/list-todo";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { useTagPaths } from "../../hooks/editor/noteQueries";
import type { NoteInput } from "../../hooks/editor/useNoteInput";
import { addDays } from "../../lib/dates/calendarDate";
import { buildFormatEdit, FORMATS } from "../../lib/editor/textEdits";
import { TRIGGER_KINDS, type TriggerKind } from "../../lib/editor/triggers";
import { isWritableInText } from "../../lib/markdown/tokenSyntax";
import { isSameTag, normalizeTagPath } from "../../lib/tags/tagPath";
import { normalizeText } from "../../lib/text";
import type { CalendarDate } from "../../types/dates";
import { DatePickerSheet } from "../shared/DatePicker";
import { Badge } from "../ui/Badge";
import { Chip } from "../ui/Chip";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { LinkChoiceSheet } from "./LinkChoiceSheet";
import { SUGGESTION_ROW_LIMIT, SuggestionCard, type SuggestionProps } from "./SuggestionCard";
import { TaskSuggestions } from "./TaskSuggestions";

const FORMAT_ICONS = { heading: Heading, list: List, checklist: ListTodo, bold: Bold, code: Code };
const SUGGESTED_DAY_COUNT = 7;

function matchesQuery(labels: string[], query: string): boolean {
  return labels.some((label) => normalizeText(label).includes(normalizeText(query)));
}

function TagSuggestions({ noteInput, trigger }: SuggestionProps) {
  const { t } = useTranslation();
  const { data = [], isSuccess } = useTagPaths({
    searchText: trigger.query,
    rowLimit: SUGGESTION_ROW_LIMIT,
  });
  const paths = data.filter(isWritableInText);
  const typedPath = normalizeTagPath(trigger.query);
  const insertTag = (path: string) => noteInput.applyEdit({ ...trigger, text: `#${path} ` });

  return (
    <SuggestionCard>
      {paths.map((path) => (
        <ListRow key={path} icon={Hash} title={path} onPress={() => insertTag(path)} />
      ))}
      {isWritableInText(typedPath) && !paths.some((path) => isSameTag(path, typedPath)) && (
        <ListRow
          icon={Plus}
          titleColor="accent"
          title={t("tags.newTag", { path: typedPath })}
          onPress={() => insertTag(typedPath)}
        />
      )}
      {isSuccess && !typedPath && paths.length === 0 && (
        <ListRow titleColor="hint" title={t("tags.picker.createHint")} />
      )}
    </SuggestionCard>
  );
}

function DateSuggestions({ noteInput, trigger }: SuggestionProps) {
  const { t } = useTranslation();
  const { today, formatDate, formatRelativeDate, formatShortDate } = useDates();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dates = Array.from({ length: SUGGESTED_DAY_COUNT }, (_, dayOffset) =>
    addDays(today, dayOffset),
  ).filter((date) =>
    matchesQuery(
      [date, formatRelativeDate(date), formatDate(date, "weekdayMonthDay")],
      trigger.query,
    ),
  );
  const insertDate = (date: CalendarDate) => noteInput.applyEdit({ ...trigger, text: `@${date} ` });
  const calendarTitle = t("tasks.scheduleKinds.date");

  return (
    <>
      <SuggestionCard>
        {trigger.query === "" && (
          <ListRow
            icon={CalendarSearch}
            titleColor="accent"
            title={calendarTitle}
            onPress={() => setIsCalendarOpen(true)}
          />
        )}
        {dates.map((date) => (
          <ListRow
            key={date}
            icon={Calendar}
            title={formatRelativeDate(date)}
            trailing={<Badge label={formatShortDate(date)} />}
            onPress={() => insertDate(date)}
          />
        ))}
      </SuggestionCard>
      {isCalendarOpen && (
        <DatePickerSheet
          title={calendarTitle}
          selectedDate={null}
          onSelectDate={insertDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

function FormatSuggestions({ noteInput, trigger }: SuggestionProps) {
  const { t } = useTranslation();
  const formats = FORMATS.filter((format) =>
    matchesQuery([format, t(`editor.formats.${format}`)], trigger.query),
  );
  if (formats.length === 0) return null;

  function applyFormat(format: (typeof FORMATS)[number]) {
    const { text } = noteInput.getContent();
    const content = trigger.isSelection ? text.slice(trigger.start, trigger.end) : "";
    noteInput.applyEdit(buildFormatEdit(text, trigger, format, content));
  }

  return (
    <SuggestionCard>
      <View style={[layout.chipGroup, styles.formats]}>
        {formats.map((format) => (
          <Chip
            key={format}
            icon={FORMAT_ICONS[format]}
            label={t(`editor.formats.${format}`)}
            onPress={() => applyFormat(format)}
          />
        ))}
      </View>
    </SuggestionCard>
  );
}

const SUGGESTION_COMPONENTS = {
  taskLink: TaskSuggestions,
  tag: TagSuggestions,
  date: DateSuggestions,
  format: FormatSuggestions,
};

interface NoteSuggestionsProps {
  noteInput: NoteInput;
  triggerKinds?: readonly TriggerKind[];
}

/** The picker for the trigger at the cursor, and the choice for a title that several tasks share. */
export function NoteSuggestions({ noteInput, triggerKinds = TRIGGER_KINDS }: NoteSuggestionsProps) {
  const { trigger, ambiguousLinks, resolveAmbiguity } = noteInput;
  if (ambiguousLinks)
    return <LinkChoiceSheet candidates={ambiguousLinks} onChoose={resolveAmbiguity} />;
  if (!trigger || !triggerKinds.includes(trigger.kind)) return null;
  const Suggestions = SUGGESTION_COMPONENTS[trigger.kind];
  return <Suggestions noteInput={noteInput} trigger={trigger} />;
}

const styles = StyleSheet.create({ formats: { paddingVertical: SPACING.sm } });
