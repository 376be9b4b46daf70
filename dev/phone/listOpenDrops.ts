import createClient from 'openapi-fetch';
import type { paths } from '../../src/api/schema.gen';
import type { Services } from '../../src/services/services';
import { restoreStores } from '../../src/stores/stores';

const MAX_DROP_COUNT_PER_CAMPAIGN = 12;

/** The signed-in user's unfinished drops, as destinations for the simulated walk. */
export async function listOpenDrops(services: Services) {
  const { current } = (await restoreStores(services)).session.getState();
  if (current.status !== 'signedIn') {
    return [];
  }
  const api = createClient<paths>({
    baseUrl: services.config.apiUrl,
    headers: { Authorization: `Bearer ${current.token}` },
  });

  const memberships = (await api.GET('/me/memberships')).data?.items ?? [];
  const dropLists = await Promise.all(
    memberships.map(async ({ campaign }) => {
      const { data } = await api.GET('/campaigns/{id}/drops', {
        params: { path: { id: campaign.id } },
      });
      return (data?.items ?? [])
        .filter(drop => !drop.completed)
        .slice(0, MAX_DROP_COUNT_PER_CAMPAIGN)
        .map(drop => ({ ...drop, campaignName: campaign.name }));
    }),
  );
  return dropLists.flat();
}
