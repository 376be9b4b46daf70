import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DropKind } from '../../api/types';
import type { DropSession } from './dropSession';
import { ModelDrop } from './model/ModelDrop';
import { MomentDrop } from './moment/MomentDrop';
import { QuizDrop } from './quiz/QuizDrop';
import { DropResult } from './result/DropResult';

const viewsByKind: Record<DropKind, ComponentType<{ session: DropSession }>> = {
  collectible: ModelDrop,
  showcase: ModelDrop,
  quiz: QuizDrop,
  moment: MomentDrop,
};

/** Draws the result over the drop, because an AR scene must stay mounted until the screen closes. */
export function DropPlayer({ session }: { session: DropSession }) {
  const DropView = viewsByKind[session.drop.kind];
  const { outcome } = session;

  return (
    <View style={styles.fill}>
      <View aria-hidden={outcome !== null} style={styles.fill}>
        <DropView session={session} />
      </View>
      {outcome && <DropResult session={session} outcome={outcome} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
