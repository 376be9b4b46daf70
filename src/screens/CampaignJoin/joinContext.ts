import type { Campaign } from '../../api/types';

export interface JoinContext {
  campaign: Campaign;
  isMember: boolean;
  referralToken?: string;
}
