import { StatusBar, StyleSheet, View } from 'react-native';
import { ThemeProvider } from '../../../libs/theme';
import type { DropOutcome, DropSession } from '../dropSession';
import { NightBackdrop } from '../NightBackdrop';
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
        <ThemeProvider name="dark">
          <StatusBar barStyle="light-content" />
          <NightBackdrop />
          {/* When a queued drop is confirmed, the animation runs again to count its coins. */}
          <RewardView key={outcome.type} session={session} outcome={outcome} />
        </ThemeProvider>
      )}
    </View>
  );
}
