import Markdown, { AstRenderer } from "react-native-markdown-display";
import { createMarkdownParser } from "../../lib/markdown/markdownParser";
import { matchBindings } from "../../lib/markdown/taskLinks";
import type { LinkBinding } from "../../types/notes";
import { MarkdownContext, type MarkdownOptions } from "./MarkdownContext";
import { MARKDOWN_RULES } from "./markdownRules";

const parser = createMarkdownParser({ shouldLinkUrls: true });
const renderer = new AstRenderer(MARKDOWN_RULES, {});

interface MarkdownViewProps extends MarkdownOptions {
  text: string;
  links?: LinkBinding[];
}

/** Renders Markdown. It needs only `text`, and it never fetches anything. */
export function MarkdownView({ text, links = [], ...options }: MarkdownViewProps) {
  return (
    <MarkdownContext value={{ ...options, bindings: matchBindings({ text, links }) }}>
      <Markdown markdownit={parser} renderer={renderer}>
        {text}
      </Markdown>
    </MarkdownContext>
  );
}
