import { API_URL } from '../preview/apiUrl';
import { createStorageServices } from '../preview/services/storage';
import { storeSession } from '../storeSession';
import { Section } from './fields';
import { devApi, useDevList } from './useDevList';

async function storeTestLogin(email: string) {
  const session = await devApi.createSession({ email });
  await storeSession(createStorageServices(localStorage), session);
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
          onClick={() => storeTestLogin(email).then(onSessionChange)}
        >
          {displayName} <small>{role}</small>
        </button>
      ))}
    </Section>
  );
}
