import type { Campaign } from '../../api/types';

export function OverviewSection(_props: { campaign: Campaign }) {
  return null;
}
