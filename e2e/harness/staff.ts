import { createUser, readData } from './api';
import type { TestCampaign } from './campaigns';

export function inviteStaff({ id, organizer }: TestCampaign) {
  return readData(
    organizer.client.POST('/organizer/campaigns/{id}/staff-invitations', {
      params: { path: { id } },
    }),
  );
}

export async function createStaffMember(
  campaign: TestCampaign,
  displayName = 'Rui Costa',
) {
  const user = await createUser({ displayName });
  const { token } = await inviteStaff(campaign);
  await readData(
    user.client.POST('/staff-invitations/{token}/accept', {
      params: { path: { token } },
    }),
  );
  return user;
}
