import { useTranslation } from "react-i18next";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../../contexts/ThemeContext";
import { toggleItem } from "../../lib/collections";
import { toArrowheadPath, toCurvePath } from "../../lib/graph/curves";
import { EDGE_KINDS, type EdgeKind } from "../../types/graph";
import { Chip, ChipScroller } from "../ui/Chip";
import { layout } from "../ui/layout";
import { getStrokeProps } from "./graphStyles";

const SAMPLE_CURVE = { start: { x: 2, y: 9 }, control: { x: 18, y: 9 }, end: { x: 34, y: 9 } };

export function EdgeSample({ kind }: { kind: EdgeKind }) {
  const strokeProps = getStrokeProps(kind, useColors());
  return (
    <Svg aria-hidden width={24} height={12} viewBox="0 0 36 18" style={layout.fixed}>
      <Path d={toCurvePath(SAMPLE_CURVE)} {...strokeProps} />
      {kind === "dependency" && (
        <Path d={toArrowheadPath(SAMPLE_CURVE)} fill={strokeProps.stroke} />
      )}
    </Svg>
  );
}

interface GraphLegendProps {
  /** With none selected, the graph shows every kind. */
  selectedKinds: EdgeKind[];
  onChange: (kinds: EdgeKind[]) => void;
}

export function GraphLegend({ selectedKinds, onChange }: GraphLegendProps) {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      {EDGE_KINDS.map((kind) => (
        <Chip
          key={kind}
          role="checkbox"
          label={t(`graph.kinds.${kind}`)}
          leading={<EdgeSample kind={kind} />}
          isSelected={selectedKinds.includes(kind)}
          onPress={() => onChange(toggleItem(selectedKinds, kind))}
        />
      ))}
    </ChipScroller>
  );
}
