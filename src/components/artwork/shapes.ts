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

/** The side of the square that holds `LOGO_PATH`. */
export const LOGO_SIZE = 48;

const PIN_PATH =
  'M24 .96C13.68 .96 5.28 9.264 5.28 19.488C5.28 29.76 15.84 40.8 22.272 46.368Q24 47.712 25.728 46.368C32.16 40.8 42.72 29.76 42.72 19.488C42.72 9.264 34.32 .96 24 .96Z';
const CUTOUT_PATH =
  'M24 7.68Q25.68 18 36 19.68Q25.68 21.36 24 31.68Q22.32 21.36 12 19.68Q22.32 18 24 7.68Z';

/** The logo, also of the app icons and the splash. Fill it with the even-odd rule to cut out the star. */
export const LOGO_PATH = PIN_PATH + CUTOUT_PATH;
