import { artworkGradients } from '../../libs/theme';

/** Picks an artwork gradient deterministically from `seed`. */
export function selectGradient(seed: string) {
  const hash = Array.from(seed).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 65_521,
    0,
  );
  return (
    artworkGradients[hash % artworkGradients.length] ?? artworkGradients[0]
  );
}
