import {
  CHARCOAL,
  createSvg,
  ORANGE,
  rasterizeSvg,
  WHITE,
  writePng,
} from './artwork';

interface Kind {
  color: string;
  /** A 24 × 24 glyph in `currentColor`. */
  glyph: string;
}

const KINDS: Record<string, Kind> = {
  collectible: {
    color: ORANGE,
    glyph:
      '<path d="M6.2 3h4.2L7.2 8.2H1.8zM13.6 3h4.2l4.4 5.2h-5.4zM12 3.3l3.1 4.9H8.9zM1.7 9.7h5.4l3.2 10.5zM16.9 9.7h5.4l-8.6 10.5zM8.7 9.7h6.6L12 21.8z"/>',
  },
  quiz: {
    color: '#5AA9FF',
    glyph:
      '<path d="M7.3 7.8C7.5 4.9 9.5 3.4 12.1 3.4s4.6 1.6 4.6 4.1c0 3.9-4.9 3.7-4.9 7.7" fill="none" stroke="currentColor" stroke-width="3" stroke-linecap="round"/><circle cx="11.8" cy="20.3" r="1.9"/>',
  },
  showcase: {
    color: '#B78CFF',
    glyph:
      '<path d="M12 1.5l8.6 4.8L12 11.1 3.4 6.3zM2.6 7.7l8.6 4.8v10l-8.6-4.9zM21.4 7.7v9.9l-8.6 4.9v-10z"/>',
  },
  moment: {
    color: '#FF7A96',
    glyph:
      '<path fill-rule="evenodd" d="M9.2 3.5h5.6L16.7 6h3.1a2.7 2.7 0 0 1 2.7 2.7v8.6a2.7 2.7 0 0 1-2.7 2.7H4.2a2.7 2.7 0 0 1-2.7-2.7V8.7A2.7 2.7 0 0 1 4.2 6h3.1zM12 8a4.6 4.6 0 1 0 0 9.2A4.6 4.6 0 0 0 12 8z"/><circle cx="12" cy="12.6" r="2.9"/>',
  },
};

const SCALE_SUFFIXES = { 1: '', 2: '@2x', 3: '@3x' };

const SHADOW_FILTER =
  '<filter id="shadow" x="-30%" y="-30%" width="160%" height="160%"><feDropShadow dx="0" dy="1" stdDeviation="1.4" flood-opacity="0.45"/></filter>';

function drawGlyph(
  kind: Kind,
  centerX: number,
  centerY: number,
  size: number,
  color: string,
): string {
  const transform = `translate(${centerX - size / 2} ${centerY - size / 2}) scale(${size / 24})`;
  return `<g transform="${transform}" color="${color}" fill="currentColor">${kind.glyph}</g>`;
}

function drawInRangePin(kind: Kind): string {
  return createSvg(
    64,
    72,
    `${SHADOW_FILTER}
    <g filter="url(#shadow)" fill="${WHITE}">
      <circle cx="32" cy="31" r="27"/>
      <path d="M19 53h26L34 65.4q-2 2-4 0z"/>
    </g>
    <circle cx="32" cy="31" r="23.5" fill="${kind.color}"/>
    ${drawGlyph(kind, 32, 31, 27, CHARCOAL)}`,
  );
}

function drawOutOfRangePin(kind: Kind): string {
  return createSvg(
    48,
    48,
    `${SHADOW_FILTER}
    <circle cx="24" cy="24" r="19" fill="${CHARCOAL}" stroke="${kind.color}" stroke-width="2.5" filter="url(#shadow)"/>
    ${drawGlyph(kind, 24, 24, 20, kind.color)}`,
  );
}

function drawDonePin(kind: Kind): string {
  return createSvg(
    48,
    48,
    `${SHADOW_FILTER}
    <circle cx="24" cy="24" r="15" fill="#636366" filter="url(#shadow)"/>
    ${drawGlyph(kind, 24, 24.5, 15, WHITE)}
    <circle cx="35.5" cy="12.5" r="8" fill="#30D158"/>
    <path d="M32 12.7l2.5 2.5 4.5-5.2" fill="none" stroke="${CHARCOAL}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"/>`,
  );
}

const PIN_STATES = {
  'in-range': drawInRangePin,
  'out-of-range': drawOutOfRangePin,
  done: drawDonePin,
};

const USER_PIN = createSvg(
  32,
  32,
  `${SHADOW_FILTER}
  <circle cx="16" cy="16" r="11" fill="${WHITE}" filter="url(#shadow)"/>
  <circle cx="16" cy="16" r="8" fill="#0A84FF"/>`,
);

async function writePin(name: string, svg: string): Promise<void> {
  for (const [scale, suffix] of Object.entries(SCALE_SUFFIXES)) {
    await writePng(
      `assets/pins/${name}${suffix}.png`,
      rasterizeSvg(svg, Number(scale)),
    );
  }
}

export async function writePins(): Promise<void> {
  await writePin('user', USER_PIN);
  for (const [kindName, kind] of Object.entries(KINDS)) {
    for (const [state, drawPin] of Object.entries(PIN_STATES)) {
      await writePin(`${kindName}-${state}`, drawPin(kind));
    }
  }
}
