import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { useSentRequest } from "../../hooks/assistant/assistantQueries";
import { useCopyText } from "../../hooks/useCopyText";
import { formatPayload } from "../../lib/assistant/formatPayload";
import type { ChatTurn } from "../../types/assistant";
import { MONOSPACE_FONT_FAMILY } from "../shared/MarkdownInlines";
import { QueryContent } from "../shared/QueryContent";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

function PayloadSheet({ turnId, onClose }: { turnId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  const requestQuery = useSentRequest(turnId);
  const [isExact, setIsExact] = useState(false);

  return (
    <Sheet
      title={t("assistant.payload.title")}
      subtitle={t("assistant.payload.subtitle")}
      isFullHeight
      onClose={onClose}
      header={
        <SegmentedControl
          options={[
            { value: false, label: t("assistant.payload.formatted") },
            { value: true, label: t("assistant.payload.exact") },
          ]}
          selectedValue={isExact}
          onSelect={setIsExact}
        />
      }
      footer={
        <>
          <Button
            variant="secondary"
            label={t("common.copy")}
            isDisabled={!requestQuery.data}
            onPress={() => copyText(requestQuery.data?.body ?? "")}
            style={layout.grow}
          />
          <Button label={t("common.done")} onPress={onClose} style={layout.grow} />
        </>
      }
    >
      <QueryContent query={requestQuery}>
        {({ url, body }) => (
          <View style={styles.codeBlock}>
            <Text selectable variant="label" style={styles.code}>
              POST {url}
            </Text>
            <Text selectable variant="caption" color="secondary" style={styles.code}>
              {isExact ? body : formatPayload(body)}
            </Text>
          </View>
        )}
      </QueryContent>
    </Sheet>
  );
}

/** Says how many tasks a turn shared, and opens its request. */
export function PayloadLink({ turn }: { turn: ChatTurn }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.link}>
        <Icon icon={ShieldCheck} size={14} color="hint" />
        <Text variant="caption" color="hint" style={layout.shrink}>
          {t("assistant.payload.sharedCount", { count: turn.sharedTaskCount })}
          {" · "}
          <Text variant="label" color="accent">
            {t("assistant.payload.action")}
          </Text>
        </Text>
      </Touchable>
      {isOpen && <PayloadSheet turnId={turn.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  link: {
    alignSelf: "flex-end",
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  codeBlock: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.muted,
  },
  code: { fontFamily: MONOSPACE_FONT_FAMILY, fontSize: 12 },
}));
