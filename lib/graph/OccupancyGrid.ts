import { CELL_HEIGHT, CELL_WIDTH } from "../../constants/graph";
import type { Point } from "../../types/graph";

const MIN_SEARCH_STEP = 24;
const MAX_SEARCH_STEP = 96;
const COLUMN_KEY_STRIDE = 1 << 18;

function getBucketKey({ x, y }: Point): number {
  return Math.floor(x / CELL_WIDTH) * COLUMN_KEY_STRIDE + Math.floor(y / CELL_HEIGHT);
}

/** A spatial hash of node centers that finds room for another node and its label. */
export class OccupancyGrid {
  /** A center is in its own bucket and the eight around it, so a lookup reads one bucket. */
  private readonly buckets = new Map<number, Point[]>();
  /** Cells are never freed, so a search from the same origin resumes at its last radius. */
  private readonly searchRadii = new Map<Point, number>();

  constructor(centers: readonly Point[] = []) {
    for (const center of centers) this.occupyCell(center);
  }

  occupyCell(center: Point): void {
    const centerKey = getBucketKey(center);
    for (let columnOffset = -1; columnOffset <= 1; columnOffset++) {
      for (let rowOffset = -1; rowOffset <= 1; rowOffset++) {
        const key = centerKey + columnOffset * COLUMN_KEY_STRIDE + rowOffset;
        const bucket = this.buckets.get(key);
        if (bucket) bucket.push(center);
        else this.buckets.set(key, [center]);
      }
    }
  }

  isCellFree(center: Point): boolean {
    return !this.buckets
      .get(getBucketKey(center))
      ?.some(
        ({ x, y }) => Math.abs(x - center.x) < CELL_WIDTH && Math.abs(y - center.y) < CELL_HEIGHT,
      );
  }

  /** Occupies the free cell nearest to `origin`, from `minRadius` on. Its center has integer coordinates. */
  occupyNearestCell(origin: Point, minRadius = 0): Point {
    let radius = this.searchRadii.get(origin) ?? minRadius;
    for (;;) {
      const step = Math.min(MIN_SEARCH_STEP + radius / 4, MAX_SEARCH_STEP);
      const candidateCount = Math.max(1, 4 * Math.ceil((Math.PI * radius) / (2 * step)));
      for (let index = 0; index < candidateCount; index++) {
        const angle = (2 * Math.PI * index) / candidateCount;
        const center = {
          x: Math.floor(origin.x + radius * Math.cos(angle) + 0.5),
          y: Math.floor(origin.y + radius * Math.sin(angle) + 0.5),
        };
        if (!this.isCellFree(center)) continue;
        this.searchRadii.set(origin, radius);
        this.occupyCell(center);
        return center;
      }
      radius += step;
    }
  }
}
