import { useState } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { DropPlayer } from '../Drop/DropPlayer';

/** Plays a drop for its organizer, from any distance, and sends nothing to the server. */
export function DropPreviewScreen({
  route,
  navigation,
}: ScreenProps<'DropPreview'>) {
  const [isFinished, setIsFinished] = useState(false);

  return (
    <DropPlayer
      session={{
        drop: route.params.drop,
        campaignId: null,
        outcome: isFinished ? { type: 'previewed' } : null,
        isSubmitting: false,
        submit: () => setIsFinished(true),
        close: navigation.goBack,
      }}
    />
  );
}
