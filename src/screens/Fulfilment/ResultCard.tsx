import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Icon,
  RemoteImage,
  Text,
  useAnnouncement,
  type IconName,
} from '../../components';
import { formatCode, useFormat } from '../../libs/format';
import { radii, spacing, useTheme, type ColorName } from '../../libs/theme';
import type { DeskResult, DeskStatus } from './deskResult';

const MAX_SHORT_TITLE_LENGTH = 24;
/** In a shorter window, the picture would push the fan's name out of view. */
const MIN_PICTURE_WINDOW_HEIGHT = 720;

const APPEARANCES: Record<DeskStatus, { fill: ColorName; icon: IconName }> = {
  handedOver: { fill: 'success', icon: 'checkmark-circle' },
  undone: { fill: 'inverse', icon: 'arrow-undo-circle' },
  alreadyUsed: { fill: 'danger', icon: 'close-circle' },
  expired: { fill: 'danger', icon: 'time' },
  unknown: { fill: 'danger', icon: 'help-circle' },
  rateLimited: { fill: 'accent', icon: 'hourglass' },
  noConnection: { fill: 'accent', icon: 'cloud-offline' },
  failed: { fill: 'accent', icon: 'warning' },
};

function useResultText({ status, redemption }: DeskResult) {
  const { t } = useTranslation('matchday');
  const { formatDateTime } = useFormat();
  const title = t(`desk.${status}.title`);

  if (status === 'handedOver') {
    return { title, message: redemption?.title };
  }
  if (status !== 'alreadyUsed') {
    return { title, message: t(`desk.${status}.message`) };
  }
  const message = t('desk.alreadyUsed.message', {
    name: redemption?.desk?.fulfilledByName ?? t('desk.deletedAccount'),
    dateTime:
      redemption?.fulfilledAt &&
      formatDateTime(redemption.fulfilledAt, redemption.timeZone),
  });
  return { title, message };
}

/** The outcome in one solid color, an icon and large type, to be read at arm's length. */
export function ResultCard({ result }: { result: DeskResult }) {
  const { colors } = useTheme();
  const { title, message = '' } = useResultText(result);
  const { status, code, redemption } = result;
  const { fill, icon } = APPEARANCES[status];
  const color = fill === 'accent' ? 'onAccent' : 'onInverse';
  const textProps = { color, align: 'center' } as const;
  const prize = status === 'handedOver' ? redemption : undefined;
  const isTall = useWindowDimensions().height >= MIN_PICTURE_WINDOW_HEIGHT;
  const longTitleVariant = isTall ? 'title' : 'heading';
  useAnnouncement(`${title}. ${message}`);

  return (
    <View
      role="status"
      style={[
        styles.card,
        !isTall && styles.shortCard,
        { backgroundColor: colors[fill] },
      ]}
    >
      {prize ? (
        <>
          <View style={styles.statusRow}>
            <Icon name={icon} size={36} color={color} />
            <Text
              {...textProps}
              role="heading"
              variant="title"
              style={styles.status}
            >
              {title}
            </Text>
          </View>
          <Text
            {...textProps}
            variant={
              message.length > MAX_SHORT_TITLE_LENGTH
                ? longTitleVariant
                : 'display'
            }
          >
            {message}
          </Text>
          {isTall && (
            <RemoteImage
              uri={prize.imageUrl}
              seed={prize.title}
              style={styles.image}
            />
          )}
        </>
      ) : (
        <>
          <Icon name={icon} size={80} color={color} />
          <Text {...textProps} role="heading" variant="largeTitle">
            {title}
          </Text>
          <Text {...textProps} variant="heading">
            {message}
          </Text>
        </>
      )}
      {code ? (
        <Text {...textProps} variant="bodyStrong" tabular>
          {[prize?.desk?.playerName, formatCode(code)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.screen,
    borderRadius: radii.sheet,
  },
  shortCard: { gap: spacing.sm, padding: spacing.md },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flexShrink: 1 },
  image: { width: 112, height: 112, borderRadius: radii.card },
});
