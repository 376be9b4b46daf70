import { readData } from './api';
import type { TestCampaign } from './campaigns';

export function endCampaign({ id, organizer }: TestCampaign) {
  return readData(
    organizer.client.POST('/organizer/campaigns/{id}/end', {
      params: { path: { id } },
    }),
  );
}
