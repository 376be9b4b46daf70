import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Drop } from '../../api/types';
import { Icon, Text, useAnnouncement, type IconName } from '../../components';
import { useFormat } from '../../libs/format';
import { isFixInRange } from '../../libs/geo/range';
import { spacing } from '../../libs/theme';
import type { DropStatus } from './dropStatus';
import { obstacleIcons } from './HuntNotice';
import { useCourse } from './useCourse';
import type { Hunt } from './useHunt';

const statusIcons: Record<DropStatus, IconName> = {
  ...obstacleIcons,
  done: 'checkmark-circle',
  queued: 'cloud-upload',
  improving: 'locate',
  outOfRange: 'walk',
  needsConnection: 'cloud-offline',
  inRange: 'checkmark-circle',
};

/** While a fix in range awaits confirmation, asking the player to get closer would be wrong. */
function getDisplayedStatus(
  { getStatus, location: { fix } }: Hunt,
  drop: Drop,
): DropStatus {
  const status = getStatus(drop);
  return status === 'outOfRange' && fix && isFixInRange(fix, drop)
    ? 'improving'
    : status;
}

/** Says whether the drop can be played, and otherwise what it takes. */
export function DropStatusLine({ hunt, drop }: { hunt: Hunt; drop: Drop }) {
  const { t } = useTranslation('map');
  const { formatDistance } = useFormat();
  const course = useCourse(hunt.location.fix, drop);
  const status = getDisplayedStatus(hunt, drop);
  const statusText = t(`status.${status}`, {
    radius: formatDistance(drop.radiusM),
  });
  useAnnouncement(statusText);

  return (
    <View style={styles.line}>
      <Icon
        name={statusIcons[status]}
        size={20}
        color={
          status === 'inRange' || status === 'done'
            ? 'success'
            : 'textSecondary'
        }
      />
      <View style={styles.labels}>
        <Text variant="subheadStrong">{statusText}</Text>
        {course && (
          <Text variant="subhead" color="textSecondary" tabular>
            {t('course', course)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm },
  labels: { flex: 1 },
});
