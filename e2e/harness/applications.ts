import { createUniqueId, createUser, readData } from './api';

/** Creates a player whose application is pending or, with `decisions`, decided in that order. */
export async function createApplicant({
  organizationName = `Tejo ${createUniqueId()}`,
  decisions = [] as ('approve' | 'reject' | 'revoke')[],
} = {}) {
  const user = await createUser();
  const { organizerApplication } = await readData(
    user.client.PUT('/me/organizer-application', {
      body: { organizationName, organizerType: 'federation' },
    }),
  );
  const admin = await createUser({ role: 'admin' });
  for (const decision of decisions) {
    await readData(
      admin.client.POST(`/admin/organizer-applications/{id}/${decision}`, {
        params: { path: { id: organizerApplication!.id } },
      }),
    );
  }
  return { user, admin, organizationName };
}
