import { Text as NativeText, View, type TextStyle } from "react-native";
import type { RenderFunction, RenderRules } from "react-native-markdown-display";
import type { NoteToken } from "../../lib/markdown/tokenSyntax";
import { Divider } from "../ui/Card";
import { layout } from "../ui/layout";
import { BlockList } from "./MarkdownBlockList";
import { Block, CodeBlock, ListItem, Table, TextRun, type BlockKind } from "./MarkdownBlocks";
import { InlineCode, InlineImage, NoteTokenText, WebLink } from "./MarkdownInlines";

// The library makes new keys on each parse. `node.index` is stable, so an edit remounts nothing.

function createBlockRule(kind: BlockKind): RenderFunction {
  return function renderBlock(node, children) {
    return (
      <Block key={node.index} kind={kind}>
        {children}
      </Block>
    );
  };
}

function createSpanRule(style: TextStyle): RenderFunction {
  return function renderSpan(node, children) {
    return (
      <NativeText key={node.index} style={style}>
        {children}
      </NativeText>
    );
  };
}

const renderGroup: RenderFunction = (node, children) => <View key={node.index}>{children}</View>;
// An item's marker depends on its list, so another type or start number mounts the items again.
const renderList: RenderFunction = (node, children) => (
  <View key={`${node.index}:${node.type}:${node.attributes.start}`}>
    <BlockList nodes={node.children}>{children}</BlockList>
  </View>
);
const renderCodeBlock: RenderFunction = (node) => (
  <CodeBlock key={node.index} code={node.content} />
);

/** Replaces every rule of the library, whose own image rule fetches remote images. */
export const MARKDOWN_RULES: RenderRules = {
  body: (node, children) => (
    <Block kind="stack">
      <BlockList nodes={node.children}>{children}</BlockList>
    </Block>
  ),
  paragraph: createBlockRule("stack"),
  blockquote: createBlockRule("quote"),
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderGroup])),
  hr: (node) => <Divider key={node.index} />,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children, [list]) => (
    <ListItem key={node.index} node={node} list={list}>
      {children}
    </ListItem>
  ),
  code_block: renderCodeBlock,
  fence: renderCodeBlock,
  table: (node, children) => <Table key={node.index}>{children}</Table>,
  thead: renderGroup,
  tbody: renderGroup,
  tr: createBlockRule("tableRow"),
  th: createBlockRule("tableCell"),
  td: createBlockRule("tableCell"),
  inline: () => null,
  textgroup: (node, children, parents) => (
    <TextRun key={node.index} node={node} parents={parents}>
      {children}
    </TextRun>
  ),
  text: (node) => node.content,
  // A break beside an image would add an empty line.
  softbreak: (node, _children, [parent]) =>
    node.index === 0 || node === parent?.children.at(-1) ? null : "\n",
  strong: createSpanRule({ fontWeight: "700" }),
  // No italic face of Inter is bundled.
  em: createSpanRule({ fontStyle: "italic", fontFamily: "System" }),
  s: createSpanRule(layout.strikethrough),
  code_inline: (node) => <InlineCode key={node.index} code={node.content} />,
  link: (node, children) => (
    <WebLink key={node.index} url={String(node.attributes.href)}>
      {children}
    </WebLink>
  ),
  image: (node) => (
    <InlineImage
      key={node.index}
      url={String(node.attributes.src)}
      description={String(node.attributes.alt)}
    />
  ),
  note_token: (node) => (
    <NoteTokenText
      key={node.index}
      kind={node.attributes.kind as NoteToken["kind"]}
      value={String(node.attributes.value)}
      tokenIndex={Number(node.attributes.tokenIndex)}
    />
  ),
};
