export const GRAPH_PAGE_NODE_COUNT = 300;
/** A tag with more tasks than this hides its edges until it is expanded. */
export const MAX_UNCOLLAPSED_TAG_TASK_COUNT = 8;
/** A graph up to this size is laid out as one column, as wide as a phone. */
export const MAX_SINGLE_COLUMN_NODE_COUNT = 40;

// A world unit is one point at the maximum zoom. No view is ever magnified, so none gets blurred.
export const NODE_RADIUS = 32;
export const PILL_HEIGHT = 44;
export const PILL_PADDING = 12;
export const LABEL_WIDTH = 164;
export const LABEL_FONT_SIZE = 18;
export const LABEL_LINE_HEIGHT = 22;
/** From a node's outline to the top of its label. */
export const LABEL_GAP = 6;
/** From a node's outline to the centers of its anchors. */
export const ANCHOR_GAP = 22;
/** The box that holds a node and a label of two lines. No two of them overlap. */
export const CELL_WIDTH = 172;
export const CELL_HEIGHT = 124;
export const EDGE_LENGTH = 190;

export const MAX_SCALE = 1;
export const DEFAULT_SCALE = 2 / 3;
/** The first view is never smaller than this, even if part of the graph is then off screen. */
export const MIN_INITIAL_SCALE = 0.55;
/** The scales between which labels fade in, and those between which dots become icons. */
export const LABEL_FADE_SCALES = [0.38, 0.46] as const;
export const ICON_FADE_SCALES = [0.17, 0.2] as const;
