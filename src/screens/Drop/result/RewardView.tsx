import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Banner,
  Button,
  Coin,
  DropKindTile,
  IconButton,
  Text,
  useAnnouncement,
} from '../../../components';
import { spacing, ThemeProvider } from '../../../libs/theme';
import { useServices } from '../../../services/ServicesContext';
import type { DropSession } from '../dropSession';
import { CountingBalance } from './CountingBalance';
import { NextPrizeCard } from './NextPrizeCard';
import { EMBLEM_SIZE, RewardBurst } from './RewardBurst';
import { useRewardText, type RewardOutcome } from './useRewardText';
import { useRewardTimeline } from './useRewardTimeline';

interface RewardViewProps {
  session: DropSession;
  outcome: RewardOutcome;
}

/** Celebrates a finished drop. A touch anywhere skips the animation, and the buttons never wait for it. */
export function RewardView({
  session: { drop, campaignId, close },
  outcome,
}: RewardViewProps) {
  const { t } = useTranslation(['drop', 'common']);
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const { progress, skip } = useRewardTimeline();
  const { coins, headline, caption } = useRewardText(drop, outcome);
  const award = outcome.type === 'awarded' ? outcome : null;
  const note =
    outcome.type === 'awarded' ? undefined : t(`result.${outcome.type}`);

  useAnnouncement([headline, caption, note].filter(Boolean).join('. '));
  useEffect(() => haptics.triggerFeedback('success'), [haptics]);

  return (
    <ScrollView
      testID="reward"
      bounces={false}
      onTouchStart={skip}
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: insets.top + spacing.sm,
          paddingBottom: insets.bottom + spacing.md,
        },
      ]}
    >
      <View style={styles.topRow}>
        <IconButton
          icon="close"
          label={t('common:close')}
          variant="floating"
          onPress={close}
        />
        {award && (
          <CountingBalance
            coinBalance={award.coinBalance}
            addedCoins={coins}
            progress={progress}
          />
        )}
      </View>
      <RewardBurst
        progress={progress}
        hasFlyingCoins={award !== null && coins > 0}
      >
        {coins > 0 ? (
          <Coin size={EMBLEM_SIZE} />
        ) : (
          // The light theme's tile is solid, so the glow does not show through it.
          <ThemeProvider name="light">
            <DropKindTile kind={drop.kind} size={EMBLEM_SIZE} />
          </ThemeProvider>
        )}
      </RewardBurst>
      <View style={styles.message}>
        <Text
          role="heading"
          variant={coins > 0 ? 'display' : 'largeTitle'}
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {headline}
        </Text>
        <Text align="center">{caption}</Text>
      </View>
      <View style={styles.footer}>
        {note ? (
          <Banner
            icon={outcome.type === 'queued' ? 'cloud-upload' : 'eye'}
            message={note}
          />
        ) : null}
        {award && campaignId ? (
          <NextPrizeCard
            campaignId={campaignId}
            coinBalance={award.coinBalance}
            addedCoins={coins}
          />
        ) : null}
        <Button
          label={t(campaignId ? 'backToMap' : 'preview.close')}
          onPress={close}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    overflow: 'hidden',
  },
  topRow: { flexDirection: 'row', justifyContent: 'space-between', zIndex: 1 },
  message: { flexGrow: 0.35, gap: spacing.xs, paddingBottom: spacing.xl },
  footer: { gap: spacing.xl },
});
