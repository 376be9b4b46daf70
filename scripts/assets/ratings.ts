import { createSvg, rasterizeSvg, WHITE, writePng } from './artwork';

/** 24 × 24 silhouettes, which the quiz tints. */
const SYMBOL_PATHS = {
  heart:
    'M12 20.5C6 16.3 2 12.8 2 8.6 2 5.8 4.2 3.8 6.9 3.8c2.1 0 4 1.2 5.1 3.2 1.1-2 3-3.2 5.1-3.2 2.7 0 4.9 2 4.9 4.8 0 4.2-4 7.7-10 11.9z',
  star: 'M12 2.5l3 6.3 6.9.9-5.1 4.8 1.3 6.8L12 18l-6.1 3.3 1.3-6.8-5.1-4.8 6.9-.9z',
};

const SCALE = 7;

export async function writeRatingSymbols(): Promise<void> {
  for (const [name, path] of Object.entries(SYMBOL_PATHS)) {
    const svg = createSvg(
      24,
      24,
      `<path d="${path}" fill="${WHITE}" stroke="${WHITE}" stroke-width="1.5" stroke-linejoin="round"/>`,
    );
    await writePng(`assets/ratings/${name}.png`, rasterizeSvg(svg, SCALE));
  }
}
