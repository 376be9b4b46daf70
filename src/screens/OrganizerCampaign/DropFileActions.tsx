import type { Campaign } from '../../api/types';

export function DropFileActions(_props: { campaign: Campaign }) {
  return null;
}
