import type { Drop } from '../../api/types';
import { CampaignMapScreen } from '../../screens/CampaignMap/CampaignMapScreen';
import { DropScreen } from '../../screens/Drop/DropScreen';
import type { DropContent } from '../../screens/Drop/dropSession';
import { DropPreviewScreen } from '../../screens/DropPreview/DropPreviewScreen';
import type { LocationFix } from '../../services/location.service';
import { Stack } from '../Stack';

export type PlayRoutes = {
  CampaignMap: { campaignId: string };
  /**
   * `drop` is a snapshot, so that a refetch cannot change a quiz or a model
   * during play. `fix` is the one that was in range when Play was tapped.
   */
  Drop: { drop: Drop; fix: LocationFix };
  DropPreview: { drop: DropContent };
};

export const playScreens = (
  <>
    <Stack.Screen name="CampaignMap" component={CampaignMapScreen} />
    {/* The swipe back would compete with turning a model and with sliders. */}
    <Stack.Group
      screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}
    >
      <Stack.Screen name="Drop" component={DropScreen} />
      <Stack.Screen name="DropPreview" component={DropPreviewScreen} />
    </Stack.Group>
  </>
);
