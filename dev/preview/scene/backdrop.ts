const FACADE_COLORS = ['#b9705c', '#c9a061', '#6f8fa3', '#c48b83', '#8f9f86'];
const FLAG_COLORS = ['#ff9500', '#5aa9ff', '#ff7a96', '#f6ead2', '#b78cff'];
const HORIZON_Y = 520;

const repeatShape = (count: number, drawShape: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

/** A rectangle on the street's left wall, in one-point perspective. */
function drawWallQuad(
  depths: [number, number],
  heights: [number, number],
  fill: string,
) {
  const project = (depth: number, height: number) =>
    `${195 - 230 / depth},${HORIZON_Y + (210 - height) / depth}`;
  const [near, far] = depths;
  const [bottom, top] = heights;
  return `<path fill="${fill}" d="M${project(near, bottom)} ${project(near, top)} ${project(far, top)} ${project(far, bottom)}z"/>`;
}

function drawFacade(index: number, variant: number) {
  const near = 1.32 ** index;
  const length = near * 0.32;
  const height = 640 + ((index * 7 + variant) % 4) * 45;
  const color = FACADE_COLORS[(index + variant) % FACADE_COLORS.length]!;
  const windows = repeatShape(8, cell => {
    const start = near + length * (cell % 2 ? 0.58 : 0.14);
    const sill = 40 + Math.floor(cell / 2) * 145;
    const isLit = (cell * 5 + index * 3 + variant) % 4 === 0;
    return (
      drawWallQuad(
        [start, start + length * 0.24],
        [sill, sill + 88],
        isLit ? '#ffd68a' : '#323a4d',
      ) +
      drawWallQuad(
        [start - length * 0.03, start + length * 0.27],
        [sill - 8, sill],
        '#e9dcc6',
      )
    );
  });
  return (
    drawWallQuad([near, near + length], [0, height], color) +
    drawWallQuad([near, near + length], [height, height + 22], '#6b3a30') +
    windows
  );
}

const drawWall = (variant: number) =>
  repeatShape(6, index => drawFacade(index, variant));

const pavement = repeatShape(9, index => {
  const scale = 1.33 ** index;
  const wave = `q${6 * scale},${-2.4 * scale} ${12 * scale},0${` t${12 * scale},0`.repeat(40)}`;
  return `<path d="M${195 - 210 * scale},${HORIZON_Y + 34 * scale} ${wave}" stroke-width="${3.4 * scale}"/>`;
});

const bunting = repeatShape(13, index => {
  const x = index * 30 + 4;
  const y = 235 - ((x - 185) / 195) ** 2 * 60;
  return `<path fill="${FLAG_COLORS[index % FLAG_COLORS.length]}" d="M${x},${y}h20l-10,24z"/>`;
});

const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="780" height="1688" viewBox="0 0 390 844">
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#22385c"/><stop offset=".55" stop-color="#7f7f9f"/><stop offset=".9" stop-color="#f5b678"/></linearGradient>
<linearGradient id="shade" x2="0" y2="1"><stop stop-opacity=".55"/><stop offset=".5" stop-opacity=".15"/><stop offset="1" stop-opacity=".7"/></linearGradient>
<filter id="blur"><feGaussianBlur stdDeviation="1.1"/></filter>
<g filter="url(#blur)">
<path fill="url(#sky)" d="M-9,-9h408v565H-9z"/>
<path fill="#6d86a3" d="M0,528h390v30H0z"/>
<path fill="#a39684" d="M-9,550h408v310H-9z"/>
<g fill="none" stroke="#5c554e">${pavement}</g>
<path fill="#d9c3a5" d="M148,560V432h14v-14h22l11,-16 11,16h22v14h14v128h-26v-66a21,21 0 0 0 -42,0v66z"/>
${drawWall(0)}
<g transform="matrix(-1 0 0 1 390 0)">${drawWall(2)}</g>
<path fill="none" stroke="#2b2b33" d="M0,175Q195,295 390,175"/>${bunting}
</g>
<path fill="url(#shade)" d="M0,0h390v844H0z"/>
</svg>`;

/** What the fake camera sees: a Lisbon street at dusk. */
export const BACKDROP_URI = `data:image/svg+xml,${encodeURIComponent(svg)}`;
