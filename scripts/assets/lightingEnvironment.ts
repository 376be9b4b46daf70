import { writeFile } from 'node:fs/promises';

// A scanline channel fits one literal run, whose length is limited to 128.
const WIDTH = 128;
const HEIGHT = 64;

/** Returns the radiance of a neutral studio: brighter overhead, with three soft lights. */
function getRadiance(column: number, row: number): number {
  const elevation = 1 - (2 * row) / (HEIGHT - 1);
  const lightColumn =
    Math.max(0, Math.cos((6 * Math.PI * column) / WIDTH)) ** 6;
  const lightRow = Math.exp(-(((elevation - 0.35) / 0.2) ** 2));
  return 0.55 + 0.3 * elevation + 3 * lightColumn * lightRow;
}

/** Encodes one grey scanline in the run-length form of Radiance RGBE. */
function encodeScanline(row: number): number[] {
  const pixels = Array.from({ length: WIDTH }, (_, column) => {
    const radiance = getRadiance(column, row);
    const exponent = Math.floor(Math.log2(radiance)) + 1;
    return {
      mantissa: Math.floor((radiance / 2 ** exponent) * 256),
      exponent: exponent + 128,
    };
  });
  const colorRun = [WIDTH, ...pixels.map(pixel => pixel.mantissa)];
  const exponentRun = [WIDTH, ...pixels.map(pixel => pixel.exponent)];
  return [
    2,
    2,
    0,
    WIDTH,
    ...colorRun,
    ...colorRun,
    ...colorRun,
    ...exponentRun,
  ];
}

/** Writes the equirectangular map that metallic models reflect in AR. */
export async function writeLightingEnvironment(): Promise<void> {
  const header = `#?RADIANCE\nFORMAT=32-bit_rle_rgbe\n\n-Y ${HEIGHT} +X ${WIDTH}\n`;
  const scanlines = Array.from({ length: HEIGHT }, (_, row) =>
    encodeScanline(row),
  );
  await writeFile(
    'assets/models/environment.hdr',
    Buffer.concat([Buffer.from(header), Buffer.from(scanlines.flat())]),
  );
}
