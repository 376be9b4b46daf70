/** Builds the SVG path of the brand's four-point star. */
export function buildStarPath(x: number, y: number, radius: number): string {
  const inset = radius * 0.17;
  return [
    `M${x} ${y - radius}`,
    `Q${x + inset} ${y - inset} ${x + radius} ${y}`,
    `Q${x + inset} ${y + inset} ${x} ${y + radius}`,
    `Q${x - inset} ${y + inset} ${x - radius} ${y}`,
    `Q${x - inset} ${y - inset} ${x} ${y - radius}Z`,
  ].join('');
}

/** The logo in a 48 × 48 box; fill it with the even-odd rule to cut out the star. */
export const LOGO_PATH = `M24 2C13.5 2 5.5 10 5.5 20c0 11 11.5 21 16.5 25.2a3.1 3.1 0 0 0 4 0C31 41 42.5 31 42.5 20 42.5 10 34.5 2 24 2Z${buildStarPath(24, 20.5, 12)}`;
