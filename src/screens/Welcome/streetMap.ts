export const MAP_WIDTH = 390;
export const MAP_HEIGHT = 600;

const STREET_WIDTH = 6;

interface BlockGrid {
  left: number;
  top: number;
  columnWidths: number[];
  rowHeights: number[];
}

/** Draws city blocks. Every fifth is split by an alley, so that the grid looks grown. */
function drawBlocks({ left, top, columnWidths, rowHeights }: BlockGrid) {
  let path = '';
  let y = top;
  rowHeights.forEach((height, rowIndex) => {
    let x = left;
    columnWidths.forEach((width, columnIndex) => {
      const hasAlley = (rowIndex * 3 + columnIndex * 2) % 5 === 0;
      const partHeight = hasAlley ? height / 2 - 2 : height;
      path += `M${x} ${y}h${width}v${partHeight}h${-width}z`;
      if (hasAlley) {
        path += `M${x} ${y + height}h${width}v${-partHeight}h${-width}z`;
      }
      x += width + STREET_WIDTH;
    });
    y += height + STREET_WIDTH;
  });
  return path;
}

const repeatSizes = (sizes: number[], count: number) =>
  Array.from({ length: count }, () => sizes).flat();

/** Later districts cover earlier ones; the avenues run along their outlines. */
export const districts = [
  {
    id: 'center',
    outline: 'M0 0H390V600H0Z',
    rotation: -16,
    blocks: drawBlocks({
      left: -90,
      top: -60,
      columnWidths: repeatSizes([22, 26, 18, 30], 5),
      rowHeights: repeatSizes([44, 34, 52], 5),
    }),
  },
  {
    id: 'west',
    outline: 'M0 0H70C120 120 60 200 96 310S70 480 120 600H0Z',
    rotation: 24,
    blocks: drawBlocks({
      left: -160,
      top: -20,
      columnWidths: repeatSizes([40, 28, 34], 3),
      rowHeights: repeatSizes([24, 36, 20, 30], 6),
    }),
  },
  {
    id: 'northEast',
    outline: 'M190 0C210 110 290 150 310 240S350 350 390 380V0Z',
    rotation: 32,
    blocks: drawBlocks({
      left: 10,
      top: -90,
      columnWidths: repeatSizes([30, 46, 24], 4),
      rowHeights: repeatSizes([28, 20, 38], 5),
    }),
  },
];

export const avenuesPath =
  'M70 0C120 120 60 200 96 310S70 480 120 600M190 0C210 110 290 150 310 240S350 350 390 380M0 150C90 170 160 130 240 113S340 60 390 70M0 420C120 400 260 400 390 330';

export const parksPath =
  'M104 40L170 22L194 104L112 134ZM330 232L390 204V318L352 322ZM0 300L74 290L84 350L0 378Z';

export const riverPath = 'M0 500C110 490 250 550 390 520V600H0Z';
