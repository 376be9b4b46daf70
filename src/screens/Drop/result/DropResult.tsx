import { StyleSheet, View } from 'react-native';
import type { DropOutcome, DropSession } from '../dropSession';
import { SkylineBackdrop } from '../SkylineBackdrop';
import { NoRewardView } from './NoRewardView';
import { RewardView } from './RewardView';

interface DropResultProps {
  session: DropSession;
  outcome: DropOutcome;
}

export function DropResult({ session, outcome }: DropResultProps) {
  return (
    <View style={StyleSheet.absoluteFill}>
      {outcome.type === 'rejected' || outcome.type === 'alreadyCompleted' ? (
        <NoRewardView session={session} outcome={outcome} />
      ) : (
        <>
          <SkylineBackdrop />
          {/* When a queued drop is confirmed, the animation runs again to count its coins. */}
          <RewardView key={outcome.type} session={session} outcome={outcome} />
        </>
      )}
    </View>
  );
}
