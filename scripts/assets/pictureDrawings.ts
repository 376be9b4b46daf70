import { CHARCOAL, ORANGE, WHITE } from './artwork';

export interface Drawing {
  background: string;
  /** SVG elements within 100 × 100. */
  content: string;
}

const GOLD = '#FFC233';
const DARK_GOLD = '#E8920C';
const CREAM = '#FFF3D6';
const RED = '#E23D32';
const GREEN = '#1C8A55';
const SILVER = '#DDE2E8';

function drawStar(x: number, y: number, radius: number, fill: string): string {
  return `<path transform="translate(${x} ${y}) scale(${radius})" d="M0-1Q.15-.15 1 0Q.15.15 0 1Q-.15.15-1 0Q-.15-.15 0-1z" fill="${fill}"/>`;
}

function repeatAround(count: number, content: string): string {
  return Array.from(
    { length: count },
    (_, index) =>
      `<g transform="rotate(${(360 * index) / count} 50 50)">${content}</g>`,
  ).join('');
}

export const DRAWINGS = {
  ball: {
    background: GREEN,
    content: `<clipPath id="ball"><circle cx="50" cy="50" r="42"/></clipPath>
      <g clip-path="url(#ball)"><circle cx="50" cy="50" r="42" fill="${SILVER}"/><circle cx="44" cy="43" r="42" fill="${WHITE}"/>
      <path d="M50 35l14.3 10.4-5.5 16.7H41.2l-5.5-16.7z" fill="${CHARCOAL}"/>
      ${repeatAround(
        5,
        `<path d="M50 21l-14-8 5-12h18l5 12z" fill="${CHARCOAL}"/><path d="M50 36V20M64 13l17 12.5" stroke="${CHARCOAL}" stroke-width="1.6"/>`,
      )}</g>`,
  },
  boot: {
    background: '#2456B8',
    content: `<path d="M14 70h8l-1.5 9h-5zM27 70h8l-1.5 9h-5zM56 70h8l-1.5 9h-5zM69 70h8l-1.5 9h-5zM82 69h8l-2 9h-4z" fill="${WHITE}"/>
      <path d="M11 26q12 14 27 1l6-3q13 20 41 26 12 3 11 13l-3 5H10Q3 50 11 26z" fill="${GOLD}"/>
      <path d="M9 33q14 12 12 35H10Q4 52 9 33zM78 48.5Q98 52 96 63l-3 5H74q-3-11 4-19.5z" fill="${DARK_GOLD}"/>
      <path d="M49 31l-6 6M55 37l-5 6M62 41.5l-4 6.5M70 45l-3 6.5" stroke="${CREAM}" stroke-width="3" stroke-linecap="round"/>
      <rect x="7" y="65" width="89" height="7" rx="3.5" fill="${CHARCOAL}"/>${drawStar(36, 52, 10, CREAM)}`,
  },
  cap: {
    background: '#0E7F8C',
    content: `<circle cx="42" cy="22" r="4.5" fill="${CREAM}"/>
      <path d="M7 64C4 36 21 23 42 23s36 14 36 37z" fill="${ORANGE}"/>
      <path d="M7 64C4 36 21 23 42 23 30 32 27 46 29 63z" fill="#E07400"/>
      <path d="M7 64q36-12 70-7 14 5 21 16 1 5-6 6-18 3-33-5T29 66Q16 67 8 69z" fill="${CREAM}"/>
      ${drawStar(54, 42, 12, WHITE)}`,
  },
  coffee: {
    background: '#8A5630',
    content: `<path d="M34 27q-6-6 0-11t0-10M47 25q-6-6 0-11t0-10M60 27q-6-6 0-11t0-10" fill="none" stroke="${CREAM}" stroke-width="3" stroke-linecap="round"/>
      <ellipse cx="48" cy="81" rx="41" ry="10" fill="${SILVER}"/><ellipse cx="48" cy="79" rx="41" ry="9" fill="${WHITE}"/>
      <ellipse cx="48" cy="80" rx="21" ry="4.5" fill="#C3CAD3"/>
      <path d="M75 48c20-5 18 21-6 19" fill="none" stroke="${SILVER}" stroke-width="6"/>
      <path d="M17 41h60c0 26-12 40-30 40S17 67 17 41z" fill="${WHITE}"/><path d="M67 41h10c0 26-12 40-30 40 14-6 20-20 20-40z" fill="${SILVER}"/>
      <ellipse cx="47" cy="41" rx="30" ry="8" fill="${CREAM}"/><ellipse cx="47" cy="41.5" rx="26" ry="5.5" fill="#5A3116"/>
      ${drawStar(44, 63, 9, ORANGE)}`,
  },
  flag: {
    background: '#2B74D6',
    content: `<path d="M20 16q17-9 34 0t35 0v44q-18 9-35 0t-34 0z" fill="${WHITE}"/>
      <path d="M20 16q17-9 34 0t35 0v9q-18 9-35 0t-34 0zM20 51q17-9 34 0t35 0v9q-18 9-35 0t-34 0z" fill="${ORANGE}"/>
      <rect x="16" y="10" width="5" height="84" rx="2.5" fill="${CREAM}"/><circle cx="18.5" cy="9" r="5" fill="${GOLD}"/>
      ${drawStar(54, 38, 10, CHARCOAL)}`,
  },
  medal: {
    background: '#3B4BB0',
    content: `<path d="M20 7h21l20 38-17 6z" fill="${SILVER}"/><path d="M27 7h7l22 42-6 2z" fill="#B92B22"/>
      <path d="M80 7H59L39 45l17 6z" fill="${WHITE}"/><path d="M73 7h-7L44 49l6 2z" fill="${RED}"/>
      <circle cx="50" cy="66" r="28" fill="${DARK_GOLD}"/><circle cx="49" cy="65" r="26.5" fill="${GOLD}"/>
      <circle cx="50" cy="66" r="19.5" fill="#F7A81B"/>${drawStar(50, 66, 15, CREAM)}`,
  },
  pastry: {
    background: '#2F6FA8',
    content: `<ellipse cx="50" cy="71" rx="47" ry="16" fill="${WHITE}"/><ellipse cx="50" cy="71" rx="40" ry="12" fill="none" stroke="#7FB0DC" stroke-width="1.5"/>
      <path d="M12 43l11 26q27 15 54 0l11-26z" fill="#C97C2B"/>
      <path d="M17 55q33 24 66 0M21 63q29 19 58 0" fill="none" stroke="#EBB267" stroke-width="2"/>
      <ellipse cx="50" cy="42" rx="39" ry="20" fill="#EBB267"/><ellipse cx="50" cy="42" rx="32" ry="15" fill="#FFD84D"/>
      <g fill="#D98324"><ellipse cx="39" cy="39" rx="11" ry="6"/><ellipse cx="62" cy="45" rx="10" ry="5.5"/></g>
      <g fill="#6B3512"><ellipse cx="38" cy="38.5" rx="6.5" ry="3.5"/><ellipse cx="63" cy="45" rx="5.5" ry="3"/><ellipse cx="58" cy="33" rx="4" ry="2"/><ellipse cx="44" cy="50" rx="3.5" ry="1.8"/></g>`,
  },
  scarf: {
    background: '#C8372D',
    content: `<path d="M31 84l-1 9M36 85l-1 9M41 85.5l-1 9M46 86l-1 9M61 79l2 9M66 78l2 9M71 77l2 9M76 76l2 9" stroke="${CREAM}" stroke-width="2.5" stroke-linecap="round"/>
      <path d="M24 19q26-19 52 0l-6 9q-20-11-40 0z" fill="#C96A00"/>
      <path d="M49 33l20-4 10 47-20 4z" fill="#E07F00"/><path d="M53.3 53l20-4 1.5 7-20 4zM56 66l20-4 1.5 7-20 4z" fill="${SILVER}"/>
      <path d="M35 33l20 2-6 52-20-2z" fill="${ORANGE}"/><path d="M32.3 56l20 2-.8 7-20-2zM30.7 70l20 2-.8 7-20-2z" fill="${WHITE}"/>
      <path d="M24 17q26 17 52 0 8 7 4 17-30 21-60 0-4-10 4-17z" fill="${GOLD}"/>
      <path d="M31 21l6 2.5-3 18-6-2.7zM69 21l-6 2.5 3 18 6-2.7z" fill="${WHITE}"/>${drawStar(50, 35, 7, WHITE)}`,
  },
  shirt: {
    background: '#D9502E',
    content: `<path d="M36 12q14 9 28 0l17 7 15 23-16 10-6-9v47H26V43l-6 9L4 42l15-23z" fill="${WHITE}"/>
      <path d="M26 50h48v9H26zM26 68h48v9H26zM4 42l3-4.6 16 10-3 4.6zM96 42l-3-4.6-16 10 3 4.6z" fill="${GREEN}"/>
      <path d="M67 43h7v47h-7z" fill="${CHARCOAL}" opacity=".1"/>
      <path d="M37 12.5q13 23 26 0-13 7-26 0z" fill="${SILVER}" stroke="${GREEN}" stroke-width="3.5" stroke-linejoin="round"/>
      ${drawStar(62, 37, 7.5, ORANGE)}`,
  },
  ticket: {
    background: '#B8327A',
    content: `<path transform="rotate(-26 50 50)" d="M10 27h80v15a7 7 0 0 0 0 14v15H10V56a7 7 0 0 0 0-14z" fill="${GOLD}"/>
      <g transform="rotate(-8 50 50)"><path d="M8 32h84v15a7 7 0 0 0 0 14v15H8V61a7 7 0 0 0 0-14z" fill="${CREAM}"/>
      <path d="M66 34v41" stroke="${DARK_GOLD}" stroke-width="1.5" stroke-dasharray="3 3"/>
      <path d="M45 47h15M45 54h15M45 61h9" stroke="${CHARCOAL}" stroke-width="3" stroke-linecap="round"/>
      <path d="M76 42v24" stroke="${CHARCOAL}" stroke-width="10" stroke-dasharray="2 1.5 1 1 3 2"/>${drawStar(29, 54, 12, ORANGE)}</g>`,
  },
  tram: {
    background: '#2E86B8',
    content: `<path d="M50 19L63 6M30 6h56M33 86l-8 9M67 86l8 9" stroke="${CHARCOAL}" stroke-width="2.5" stroke-linecap="round"/>
      <rect x="21" y="24" width="58" height="60" rx="8" fill="${GOLD}"/><path d="M21 29h58v28H21z" fill="${CREAM}"/>
      <path d="M18 30q2-12 32-12t32 12z" fill="${WHITE}"/><rect x="41" y="19" width="18" height="8" rx="2" fill="${CHARCOAL}"/>
      <path d="M25 34h11v19H25zM39 34h22v19H39zM64 34h11v19H64z" fill="#1D4666"/><path d="M42 53l11-19h5L47 53z" fill="#4C86AD"/>
      <circle cx="50" cy="68" r="6" fill="${WHITE}" stroke="${DARK_GOLD}" stroke-width="2"/>
      <g fill="${RED}"><circle cx="30" cy="70" r="2.5"/><circle cx="70" cy="70" r="2.5"/></g>
      <rect x="23" y="80" width="54" height="7" rx="3.5" fill="${CHARCOAL}"/>`,
  },
  trophy: {
    background: '#6C3FC7',
    content: `<path d="M28 20H13c0 19 8 26 21 28M72 20h15c0 19-8 26-21 28" fill="none" stroke="${DARK_GOLD}" stroke-width="6" stroke-linejoin="round"/>
      <path d="M45 56h10q-1 14 9 21H36q10-7 9-21z" fill="${DARK_GOLD}"/>
      <path d="M26 12h48c1 30-8 48-24 48S25 42 26 12z" fill="${GOLD}"/><path d="M64 12h10c1 30-8 48-24 48 11-8 15-26 14-48z" fill="#F7A81B"/>
      <rect x="23" y="8" width="54" height="7" rx="3.5" fill="#FFDD80"/>
      <rect x="29" y="76" width="42" height="16" rx="3" fill="${CHARCOAL}"/><rect x="40" y="81" width="20" height="6" rx="1.5" fill="${GOLD}"/>
      ${drawStar(48, 34, 12, CREAM)}`,
  },
} satisfies Record<string, Drawing>;

export const SPARKLES =
  drawStar(22, 44, 5, WHITE) +
  drawStar(140, 54, 3.5, WHITE) +
  drawStar(134, 118, 5.5, WHITE);
