import { restoreStores } from '../../src/stores/stores';
import { API_URL } from '../preview/apiUrl';
import { createStorageServices } from '../preview/services/storage';
import { Section } from './fields';
import { devApi, useDevList } from './useDevList';

async function storeSession(email: string) {
  const session = await devApi.createSession({ email });
  const stores = await restoreStores(createStorageServices(localStorage));
  stores.session.getState().endSession();
  stores.session.getState().startSession(session);
}

export function LoginsSection({
  onSessionChange,
}: {
  onSessionChange(): void;
}) {
  const logins = useDevList(devApi.listLogins);
  return (
    <Section title="Test logins">
      {!logins && <p>Waiting for the API at {API_URL}…</p>}
      {logins?.map(({ email, displayName, role }) => (
        <button
          key={email}
          className="row"
          title={email}
          onClick={() => storeSession(email).then(onSessionChange)}
        >
          {displayName} <small>{role}</small>
        </button>
      ))}
    </Section>
  );
}
