import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CampaignCover,
  CampaignPhaseBadge,
  Icon,
  IconButton,
  Screen,
  Text,
} from '../../components';
import { radii, spacing, useTheme } from '../../libs/theme';
import { CampaignFacts } from './CampaignFacts';
import { JoinActions } from './JoinActions';
import type { JoinContext } from './joinContext';
import { JoinNotice } from './JoinNotice';
import { OfficialRules } from './OfficialRules';
import { RewardCarousel } from './RewardCarousel';

const COVER_HEIGHT = 152;

export function CampaignDetails(context: JoinContext) {
  const { campaign } = context;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.fill}>
      <Screen
        edges={['bottom']}
        padded={false}
        footer={<JoinActions {...context} />}
      >
        <CampaignCover
          slug={campaign.slug}
          imageUrl={campaign.coverImageUrl}
          style={[styles.cover, { height: insets.top + COVER_HEIGHT }]}
        >
          <CampaignPhaseBadge campaign={campaign} style={styles.badge} />
        </CampaignCover>
        <View style={[styles.sheet, { backgroundColor: colors.background }]}>
          <View style={styles.heading}>
            <View style={styles.organizer}>
              <Icon name="shield-checkmark" size={16} color="accentText" />
              <Text
                variant="footnote"
                color="textSecondary"
                style={styles.fill}
              >
                {campaign.organizerName}
              </Text>
            </View>
            <Text role="heading" variant="title">
              {campaign.name}
            </Text>
            {campaign.description ? (
              <Text variant="subhead" color="textSecondary">
                {campaign.description}
              </Text>
            ) : null}
          </View>
          <JoinNotice {...context} />
          <CampaignFacts campaign={campaign} />
          <RewardCarousel campaignId={campaign.id} />
          {!campaign.isDemo && <OfficialRules campaign={campaign} />}
        </View>
      </Screen>
      <IconButton
        icon="close"
        label={t('close')}
        variant="floating"
        onPress={navigation.goBack}
        style={[styles.close, { top: insets.top + spacing.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: { justifyContent: 'flex-end' },
  badge: {
    marginHorizontal: spacing.screen,
    marginBottom: radii.sheet + spacing.md,
  },
  sheet: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  heading: { gap: spacing.xs },
  organizer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  close: { position: 'absolute', left: spacing.lg },
});
