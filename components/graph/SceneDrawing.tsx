import { Fragment, memo } from "react";
import { Path, Rect } from "react-native-svg";
import { LABEL_FADE_SCALES, NODE_RADIUS } from "../../constants/graph";
import { useColors } from "../../contexts/ThemeContext";
import { groupBy } from "../../lib/collections";
import { getFitCamera } from "../../lib/graph/camera";
import { toArrowheadPath, toCurvePath, toShapePath } from "../../lib/graph/curves";
import { containsPoint, expandRectangle, hasIntersection } from "../../lib/graph/geometry";
import { getCurveBounds } from "../../lib/graph/hitTesting";
import type { Rectangle, Scene, Size } from "../../types/graph";
import { getNodeColor, getStrokeProps } from "./graphStyles";
import { WorldSvg, type SvgWindow } from "./WorldSvg";

const DOT_SPACING = 36;
/** Below this zoom, lines keep their width on screen. */
const MIN_STROKE_ZOOM = 0.4;
/** Keeps a node's shape hidden under the view that is drawn over it. */
const SHAPE_INSET = 3;

interface ScenePathsProps extends Pick<Scene, "nodes" | "edges"> {
  strokeScale: number;
}

/** Draws any number of edges and nodes with one path for each style. */
function ScenePaths({ nodes, edges, strokeScale }: ScenePathsProps) {
  const colors = useColors();
  return (
    <>
      {[...groupBy(edges, (edge) => edge.kind)].map(([kind, group]) => {
        const curves = group.map((edge) => edge.curve);
        const strokeProps = getStrokeProps(kind, colors, strokeScale);
        return (
          <Fragment key={kind}>
            <Path
              testID={`graph-edges-${kind}`}
              d={curves.map(toCurvePath).join("")}
              {...strokeProps}
            />
            {kind === "dependency" && (
              <Path d={curves.map(toArrowheadPath).join("")} fill={strokeProps.stroke} />
            )}
          </Fragment>
        );
      })}
      {[...groupBy(nodes, ({ node }) => getNodeColor(node))].map(([color, group]) => (
        <Path
          key={color}
          d={group.map(({ shape }) => toShapePath(shape, SHAPE_INSET)).join("")}
          fill={colors[color]}
        />
      ))}
    </>
  );
}

/** Each row of dots is one dashed line. */
function DotGrid({ region }: { region: Rectangle }) {
  const colors = useColors();
  const left = Math.floor(region.x / DOT_SPACING) * DOT_SPACING;
  const top = Math.ceil(region.y / DOT_SPACING) * DOT_SPACING;
  const rows = Array.from(
    { length: Math.ceil(region.height / DOT_SPACING) },
    (_, rowIndex) =>
      `M${left} ${top + rowIndex * DOT_SPACING}h${Math.ceil(region.width) + DOT_SPACING}`,
  );
  return (
    <Path
      d={rows.join("")}
      stroke={colors.border}
      strokeWidth={3}
      strokeLinecap="round"
      strokeDasharray={[0.1, DOT_SPACING - 0.1]}
    />
  );
}

/** The whole graph at low resolution. It shows where a fast gesture outruns `DetailDrawing`. */
export const OverviewDrawing = memo(function OverviewDrawing({
  scene,
  viewport,
}: {
  scene: Scene;
  viewport: Size;
}) {
  const region = expandRectangle(scene.bounds, 2 * NODE_RADIUS);
  return (
    <WorldSvg region={region} scale={getFitCamera(region, viewport).scale}>
      <ScenePaths nodes={scene.nodes} edges={scene.edges} strokeScale={1} />
    </WorldSvg>
  );
});

interface DetailDrawingProps {
  scene: Scene;
  svgWindow: SvgWindow;
  /** This node and its edges are left out. */
  hiddenNodeId: string | undefined;
}

/** The part of the graph around the viewport, opaque and at full resolution. */
export const DetailDrawing = memo(function DetailDrawing({
  scene,
  svgWindow,
  hiddenNodeId,
}: DetailDrawingProps) {
  const colors = useColors();
  const { region, scale } = svgWindow;
  const paddedRegion = expandRectangle(region, 2 * NODE_RADIUS);
  const nodes = scene.nodes.filter(
    ({ shape }) => shape.id !== hiddenNodeId && containsPoint(paddedRegion, shape),
  );
  const edges = scene.edges
    .filter(({ from, to }) => from.node.id !== hiddenNodeId && to.node.id !== hiddenNodeId)
    .filter(({ curve }) => hasIntersection(paddedRegion, getCurveBounds(curve)));
  return (
    <WorldSvg {...svgWindow}>
      <Rect {...paddedRegion} fill={colors.background} />
      {scale >= LABEL_FADE_SCALES[0] && <DotGrid region={region} />}
      <ScenePaths nodes={nodes} edges={edges} strokeScale={Math.max(1, MIN_STROKE_ZOOM / scale)} />
    </WorldSvg>
  );
});
