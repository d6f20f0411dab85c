/** The logo in a 100 × 100 box: a check mark drawn as three connected graph nodes. */
export const LOGO = {
  strokeWidth: 6,
  edgePath: "M31.2 57.9 L38.8 65.1 M47.7 64.3 L74 32",
  nodes: [
    { x: 26, y: 53, radius: 7, isFilled: false },
    { x: 43.5, y: 69.5, radius: 7, isFilled: false },
    { x: 74, y: 32, radius: 7, isFilled: true },
  ],
};
