import { memo, useDeferredValue, type ReactNode } from "react";
import type { ASTNode } from "react-native-markdown-display";
import { useMarkdownContext } from "./MarkdownContext";

/** About one screen of single-line blocks. */
const INITIAL_BLOCK_COUNT = 20;

/** Ignores `key`, which the library makes anew on each parse. */
function isSameNode(node: ASTNode, otherNode: ASTNode | undefined): boolean {
  return (
    node.type === otherNode?.type &&
    node.content === otherNode.content &&
    JSON.stringify(node.attributes) === JSON.stringify(otherNode.attributes) &&
    node.children.length === otherNode.children.length &&
    node.children.every((child, index) => isSameNode(child, otherNode.children[index]))
  );
}

const MemoizedBlock = memo(
  function MemoizedBlock({ children }: { node: ASTNode; children: ReactNode }) {
    return children;
  },
  (previousProps, props) => isSameNode(previousProps.node, props.node),
);

/**
 * The blocks of a note or the items of a list; `children` are the rendered `nodes`. An edit renders
 * only those that it changed.
 */
export function BlockList({ nodes, children }: { nodes: ASTNode[]; children: ReactNode[] }) {
  const isDeferred = useMarkdownContext().shouldDeferBlocks && nodes.length > INITIAL_BLOCK_COUNT;
  const initialLimit = isDeferred ? INITIAL_BLOCK_COUNT : undefined;
  const blockLimit = useDeferredValue(Infinity, initialLimit);
  return nodes.slice(0, blockLimit).map((node, index) => (
    <MemoizedBlock key={index} node={node}>
      {children[index]}
    </MemoizedBlock>
  ));
}
