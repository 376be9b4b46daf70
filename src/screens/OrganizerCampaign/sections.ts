import type { Campaign } from '../../api/types';

export type Section = 'overview' | 'drops' | 'rewards' | 'team';

/** The demo generates drops for each player and has no prize desk. */
export function listSections({ isDemo }: Campaign): Section[] {
  return isDemo
    ? ['overview', 'rewards']
    : ['overview', 'drops', 'rewards', 'team'];
}
