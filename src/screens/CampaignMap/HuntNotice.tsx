import { useTranslation } from 'react-i18next';
import { useMoveDemoMutation } from '../../api/moveDemo';
import { Banner, useErrorToast, type IconName } from '../../components';
import { useFormat } from '../../libs/format';
import type { Coordinates } from '../../libs/geo/coordinates';
import { computeDistanceM } from '../../libs/geo/distance';
import type { HuntObstacle } from './dropStatus';
import type { Hunt } from './useHunt';

export const obstacleIcons: Record<HuntObstacle, IconName> = {
  playerBlocked: 'ban',
  ended: 'flag',
  upcoming: 'time',
  mocked: 'warning',
  denied: 'location',
  blocked: 'location',
  servicesDisabled: 'location',
  approximate: 'locate',
};

interface HuntNoticeProps {
  hunt: Hunt;
  floating: boolean;
  /** Absent while no map is shown. */
  onShowHunt?(): void;
}

function ObstacleNotice({
  hunt,
  obstacle,
  floating,
}: HuntNoticeProps & { obstacle: Exclude<HuntObstacle, 'ended'> }) {
  const { t } = useTranslation(['map', 'common']);
  const { formatDateTime, formatDuration } = useFormat();
  const { startsAt, timeZone } = hunt.campaign;
  const values = {
    duration: formatDuration(Date.parse(startsAt) - hunt.now),
    date: formatDateTime(startsAt, timeZone),
  };
  const actionLabels: Partial<Record<HuntObstacle, string>> = {
    denied: t('allowLocation'),
    blocked: t('common:openSettings'),
    servicesDisabled: t('common:openSettings'),
    approximate: t('usePreciseLocation'),
  };
  const label = actionLabels[obstacle];

  return (
    <Banner
      floating={floating}
      tone="accent"
      icon={obstacleIcons[obstacle]}
      title={t(`obstacle.${obstacle}.title`, values)}
      message={t(`obstacle.${obstacle}.message`, values)}
      action={
        label ? { label, onPress: hunt.location.requestAccess } : undefined
      }
    />
  );
}

function FarNotice({
  hunt: { campaign },
  position,
  distanceM,
  floating,
  onShowHunt,
}: HuntNoticeProps & { position: Coordinates; distanceM: number }) {
  const { t } = useTranslation('map');
  const { formatDistance } = useFormat();
  const showErrorToast = useErrorToast();
  const moveDemo = useMoveDemoMutation(campaign.id);

  function handleMoveDemo() {
    if (!moveDemo.isPending) {
      moveDemo.mutate(position, {
        onError: showErrorToast,
      });
    }
  }

  const demoAction = {
    label: t(moveDemo.isPending ? 'far.movingDemo' : 'far.moveDemo'),
    onPress: handleMoveDemo,
  };
  const showAction = onShowHunt && {
    label: t('far.showHunt'),
    onPress: onShowHunt,
  };

  return (
    <Banner
      floating={floating}
      tone="accent"
      icon="walk"
      title={t('far.title', { distance: formatDistance(distanceM) })}
      message={t(campaign.isDemo ? 'far.demoMessage' : 'far.message')}
      action={campaign.isDemo ? demoAction : showAction}
    />
  );
}

/** Explains the most important reason why the player cannot play right now. */
export function HuntNotice(props: HuntNoticeProps) {
  const { t } = useTranslation('map');
  const { obstacle, location, isFar, nearestDrops } = props.hunt;
  const [nearestDrop] = nearestDrops;

  if (obstacle && obstacle !== 'ended') {
    return <ObstacleNotice {...props} obstacle={obstacle} />;
  }
  if (isFar && location.fix && nearestDrop) {
    return (
      <FarNotice
        {...props}
        position={location.fix}
        distanceM={computeDistanceM(location.fix, nearestDrop)}
      />
    );
  }
  return location.status === 'improving' ? (
    <Banner
      floating={props.floating}
      icon="locate"
      title={t('status.improving')}
      message={t('improvingMessage')}
    />
  ) : null;
}
