import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import type { ASTNode } from "react-native-markdown-display";
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type TextVariant } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { useMarkdownContext } from "./MarkdownContext";
import { MONOSPACE_FONT_FAMILY } from "./MarkdownInlines";

export type BlockKind = "stack" | "quote" | "tableRow" | "tableCell";

export function Block({ kind, children }: { kind: BlockKind; children: ReactNode }) {
  return <View style={useStyles()[kind]}>{children}</View>;
}

export function Table({ children }: { children: ReactNode }) {
  return (
    <ScrollView horizontal contentContainerStyle={layout.grow}>
      <View style={layout.grow}>{children}</View>
    </ScrollView>
  );
}

export function CodeBlock({ code }: { code: string }) {
  const styles = useStyles();
  return (
    <View style={styles.codeBlock}>
      <Text selectable variant="caption" style={styles.code}>
        {code.trimEnd()}
      </Text>
    </View>
  );
}

function getTextVariant(blockType: string): TextVariant {
  if (blockType === "heading1" || blockType === "heading2") return "heading";
  return blockType.startsWith("heading") || blockType === "th" ? "bodyStrong" : "body";
}

function isChecklistItem(node: ASTNode): boolean {
  return "checklistState" in node.attributes;
}

function isCheckedItem(node: ASTNode): boolean {
  return node.attributes.checklistState === "checked";
}

interface TextRunProps {
  node: ASTNode;
  /** Starts with the nearest one. */
  parents: ASTNode[];
  children: ReactNode;
}

export function TextRun({ node, parents, children }: TextRunProps) {
  const [block] = parents;
  if (!block || node.children.every((child) => child.type === "softbreak")) return null;

  const isMuted = isCheckedItem(block) || parents.some(({ type }) => type === "blockquote");
  return (
    <Text
      // On Android, selectable text would take the tap that toggles the item.
      selectable={!isChecklistItem(block)}
      role={block.type.startsWith("heading") ? "heading" : undefined}
      variant={getTextVariant(block.type)}
      color={isMuted ? "secondary" : "text"}
      style={isCheckedItem(block) && layout.strikethrough}
    >
      {children}
    </Text>
  );
}

function hasLink(node: ASTNode): boolean {
  return ["link", "note_token", "image"].includes(node.type) || node.children.some(hasLink);
}

function getPlainText(node: ASTNode): string {
  if (node.type === "note_token") return String(node.attributes.value);
  if (node.type === "softbreak") return " ";
  return node.content || node.children.map(getPlainText).join("");
}

interface ListItemProps {
  node: ASTNode;
  list: ASTNode | undefined;
  children: ReactNode[];
}

export function ListItem({ node, list, children }: ListItemProps) {
  const styles = useStyles();
  if (isChecklistItem(node)) return <ChecklistItem node={node}>{children}</ChecklistItem>;

  const marker =
    list?.type === "ordered_list" ? `${Number(list.attributes.start ?? 1) + node.index}.` : "•";
  return (
    <View style={styles.listItem}>
      <Text color="secondary" style={styles.listMarker}>
        {marker}
      </Text>
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

function ChecklistItem({ node, children }: Omit<ListItemProps, "list">) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onSetChecklistItem } = useMarkdownContext();
  const itemIndex = Number(node.attributes.checklistIndex);
  const isChecked = isCheckedItem(node);
  const [lineNode] = node.children;
  const label = (lineNode && getPlainText(lineNode)) || t("editor.formats.checklist");

  // The whole line toggles the item, unless it has links, which are controls of their own.
  const [firstLine, ...nestedBlocks] = children;
  const isLineTappable = !lineNode || !hasLink(lineNode);
  const line = <View style={styles.checklistText}>{firstLine}</View>;
  return (
    <View>
      <View style={styles.checklistRow}>
        <Touchable
          role="checkbox"
          aria-label={label}
          aria-checked={isChecked}
          aria-disabled={!onSetChecklistItem}
          onPress={() => onSetChecklistItem?.(itemIndex, !isChecked)}
          style={[styles.checkbox, isLineTappable && layout.fill]}
        >
          <View style={[layout.center, styles.checkboxIcon]}>
            <Icon icon={isChecked ? SquareCheck : Square} color={isChecked ? "done" : "outline"} />
          </View>
          {isLineTappable && line}
        </Touchable>
        {!isLineTappable && line}
      </View>
      {nestedBlocks.length > 0 && <View style={styles.nestedBlocks}>{nestedBlocks}</View>}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  stack: { gap: SPACING.sm },
  quote: {
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderLeftWidth: 3,
    borderColor: colors.border,
  },
  tableRow: { flexDirection: "row", borderBottomWidth: 1, borderColor: colors.border },
  tableCell: { flexGrow: 1, width: 108, paddingVertical: 6, paddingRight: SPACING.sm },
  codeBlock: { padding: SPACING.md, borderRadius: RADIUS.badge, backgroundColor: colors.muted },
  code: { fontFamily: MONOSPACE_FONT_FAMILY },
  listItem: { flexDirection: "row", gap: SPACING.sm, paddingVertical: 2 },
  listMarker: { minWidth: 20, textAlign: "center" },
  checklistRow: { flexDirection: "row", alignItems: "center", marginLeft: -SPACING.md },
  checkbox: { flexDirection: "row", alignItems: "center" },
  checkboxIcon: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  checklistText: { flex: 1, paddingVertical: SPACING.xs },
  nestedBlocks: { paddingLeft: SPACING.xxl },
}));
