import type { Campaign } from '../../api/types';

export function TeamSection(_props: { campaign: Campaign }) {
  return null;
}
