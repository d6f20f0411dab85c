import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text as NativeText, Platform } from "react-native";
import { TEXT_STYLES } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import { usePlatform } from "../../contexts/PlatformContext";
import { createStyleHook } from "../../contexts/ThemeContext";
import { openDate, openTag } from "../../hooks/editor/noteNavigation";
import { openTask } from "../../hooks/navigation";
import { isImage } from "../../lib/attachments/attachment";
import { addDays } from "../../lib/dates/calendarDate";
import type { NoteToken } from "../../lib/markdown/tokenSyntax";
import { getAttachmentUrl, isOpenableUrl } from "../../lib/markdown/urls";
import { Banner } from "../ui/Banner";
import { Touchable } from "../ui/Touchable";
import { AttachmentImage } from "./AttachmentImage";
import { useMarkdownContext } from "./MarkdownContext";

export const MONOSPACE_FONT_FAMILY = Platform.select({ ios: "Menlo", default: "monospace" });

/** Nested text has no padding, so no-break spaces widen its tint and keep it on one line. */
function padLabel(label: string): string {
  return ` ${label} `.replaceAll(" ", "\u00a0");
}

export function InlineCode({ code }: { code: string }) {
  return <NativeText style={useStyles().code}>{code}</NativeText>;
}

export function WebLink({ url, children }: { url: string; children: ReactNode }) {
  const { t } = useTranslation();
  const { system } = usePlatform().adapters;
  const { showToast } = useFeedback();
  const styles = useStyles();
  if (!isOpenableUrl(url)) return children;

  function openLink() {
    system
      .openUrl(url)
      .catch(() => showToast({ message: t("editor.errors.linkFailed"), isError: true }));
  }

  return (
    <NativeText role="link" onPress={openLink} style={styles.webLink}>
      {children}
    </NativeText>
  );
}

interface NoteTokenTextProps extends Pick<NoteToken, "kind" | "value"> {
  tokenIndex: number;
}

export function NoteTokenText({ kind, value, tokenIndex }: NoteTokenTextProps) {
  const styles = useStyles();
  const { today, formatShortDate } = useDates();
  const { bindings, isNavigationDisabled, onPressUnboundLink } = useMarkdownContext();

  function renderLink(label: string, styleName: keyof typeof styles, onPress?: () => unknown) {
    const linkProps = onPress && !isNavigationDisabled && ({ role: "link", onPress } as const);
    return (
      <NativeText {...linkProps} style={styles[styleName]}>
        {label}
      </NativeText>
    );
  }

  const link = bindings[tokenIndex];
  if (link) {
    const styleName = link.isDeleted ? "deletedLink" : "taskLink";
    return renderLink(value, styleName, () => openTask(link.taskId));
  }
  if (kind === "taskLink") {
    const onPress = onPressUnboundLink && (() => onPressUnboundLink(value));
    return renderLink(value, "unboundLink", onPress);
  }
  if (kind === "tag") return renderLink(padLabel(`#${value}`), "tag", () => openTag(value));
  const date = kind === "date" ? value : addDays(today, Number(value));
  return renderLink(padLabel(formatShortDate(date)), "date", () => openDate(date));
}

/** Shows an attached image. For any other `url` it shows a notice and loads nothing. */
export function InlineImage({ url, description }: { url: string; description: string }) {
  const { t } = useTranslation();
  const { attachments = [], onOpenAttachment } = useMarkdownContext();
  const attachment = attachments.filter(isImage).find((image) => getAttachmentUrl(image) === url);
  if (!attachment) {
    const reason = t(isOpenableUrl(url) ? "attachments.remoteImage" : "attachments.missingImage");
    return (
      <Banner
        icon={ImageOff}
        tone="neutral"
        message={description ? `${description} · ${reason}` : reason}
      />
    );
  }
  return (
    <Touchable aria-label={attachment.fileName} onPress={() => onOpenAttachment?.(attachment)}>
      <AttachmentImage attachment={attachment} size="inline" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  code: {
    fontFamily: MONOSPACE_FONT_FAMILY,
    fontSize: TEXT_STYLES.caption.fontSize,
    backgroundColor: colors.muted,
  },
  webLink: { color: colors.accent, textDecorationLine: "underline" },
  taskLink: { color: colors.accent, fontWeight: "600" },
  deletedLink: { color: colors.secondary, fontWeight: "600", textDecorationLine: "line-through" },
  unboundLink: {
    color: colors.secondary,
    fontWeight: "600",
    textDecorationLine: "underline",
    textDecorationStyle: "dashed",
  },
  tag: { color: colors.done, backgroundColor: colors.doneTint, fontWeight: "600" },
  date: { color: colors.accent, backgroundColor: colors.accentTint, fontWeight: "600" },
}));
