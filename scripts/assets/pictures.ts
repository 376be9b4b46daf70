import { createSvg, rasterizeSvg, WHITE, writePng } from './artwork';
import { type Drawing, DRAWINGS, SPARKLES } from './pictureDrawings';

const SIZE = 160;
const SCALE = 3;
const DEMO_PICTURE_NAMES = ['ball', 'cap', 'scarf', 'trophy'] as const;

/** The drawing stays inside the middle 3:2 band, which is all that a reward card shows. */
function renderPicture({ background, content }: Drawing) {
  const halo = [84, 68, 52]
    .map(
      radius =>
        `<circle cx="80" cy="80" r="${radius}" fill="${WHITE}" opacity=".07"/>`,
    )
    .join('');
  const svg = createSvg(
    SIZE,
    SIZE,
    `<rect width="${SIZE}" height="${SIZE}" fill="${background}"/>${halo}
    <g opacity=".55">${SPARKLES}</g><g transform="translate(34 34) scale(.92)">${content}</g>`,
  );
  return rasterizeSvg(svg, SCALE).removeAlpha();
}

/** Writes the reward and quiz pictures of the demo campaign and of the development seed. */
export async function writePictures(): Promise<void> {
  for (const name of DEMO_PICTURE_NAMES) {
    await writePng(
      `server/internal/demo/pictures/${name}.png`,
      renderPicture(DRAWINGS[name]),
    );
  }
  for (const [name, drawing] of Object.entries(DRAWINGS)) {
    await writePng(`server/dev/pictures/${name}.png`, renderPicture(drawing));
  }
}
