import { useEffect, useState } from 'react';
import type { Drop } from '../../src/api/types';
import {
  Banner,
  ListGroup,
  ListRow,
  SectionTitle,
  Sheet,
} from '../../src/components';
import type { Coordinates } from '../../src/libs/geo/coordinates';
import type { Services } from '../../src/services/services';
import { createDevApi, type TestLogin } from '../devApi';
import { storeSession } from '../storeSession';
import { listOpenDrops } from './listOpenDrops';

interface DevMenuProps {
  services: Services;
  onSessionChange(): void;
  /** Null returns to the GPS. */
  onDestinationChange(destination: Coordinates | null): void;
  onClose(): void;
}

export function DevMenu({
  services,
  onSessionChange,
  onDestinationChange,
  onClose,
}: DevMenuProps) {
  const { apiUrl } = services.config;
  const [logins, setLogins] = useState<TestLogin[]>([]);
  const [drops, setDrops] = useState<(Drop & { campaignName: string })[]>([]);
  const [error, setError] = useState<Error>();

  useEffect(() => {
    createDevApi(apiUrl).listLogins().then(setLogins, setError);
    listOpenDrops(services).then(setDrops, setError);
  }, [apiUrl, services]);

  async function signIn(email: string) {
    const session = await createDevApi(apiUrl).createSession({ email });
    await storeSession(services, session);
    onSessionChange();
  }

  return (
    <Sheet visible title="Development" onClose={onClose}>
      {error ? (
        <Banner
          tone="danger"
          title={`Is "npm run dev" reachable at ${apiUrl}?`}
          message={error.message}
        />
      ) : null}
      <SectionTitle title="Test logins" />
      <ListGroup>
        {logins.map(({ email, displayName, role }) => (
          <ListRow
            key={email}
            title={displayName ?? email}
            value={role}
            onPress={() => signIn(email).catch(setError)}
          />
        ))}
      </ListGroup>
      <SectionTitle title="Simulated walk" />
      <ListGroup>
        <ListRow
          icon="locate"
          title="Use the GPS"
          onPress={() => onDestinationChange(null)}
        />
        {drops.map(({ id, title, campaignName, lat, lng }) => (
          <ListRow
            key={id}
            icon="walk"
            title={title}
            subtitle={campaignName}
            onPress={() => onDestinationChange({ lat, lng })}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
