import { useEffect, useEffectEvent, useState } from 'react';
import { useIsOnline } from '../../../api/useIsOnline';
import type {
  BundledModelName,
  ModelSource,
  Vector3,
} from '../../../services/ar.service';
import { useServices } from '../../../services/ServicesContext';
import type { DropContent } from '../dropSession';

/** A collectible of at least this value is a gem instead of a coin. */
const GEM_MIN_COINS = 25;

type DownloadState =
  | { status: 'downloading'; progress: number }
  | { status: 'failed' }
  | { status: 'ready'; model: ModelSource };

const STARTED: DownloadState = { status: 'downloading', progress: 0 };

export function selectDefaultModelName({
  kind,
  coins,
}: DropContent): BundledModelName {
  if (kind === 'showcase') {
    return 'trophy';
  }
  return coins >= GEM_MIN_COINS ? 'gem' : 'coin';
}

function convertToVector([x = 0, y = 0, z = 0]: number[]): Vector3 {
  return [x, y, z];
}

/** Without `uri` the drop is played with its default model. */
function buildReadyState(drop: DropContent, uri: string | null): DownloadState {
  const model: ModelSource = uri
    ? {
        type: 'file',
        uri,
        boundingBoxSize: convertToVector(drop.boundingBoxSize ?? [1, 1, 1]),
        boundingBoxCenter: convertToVector(drop.boundingBoxCenter ?? []),
      }
    : { type: 'bundled', name: selectDefaultModelName(drop) };
  return { status: 'ready', model };
}

/** Downloads the drop's model on mount. Offline it uses the cached one, or else the default. */
export function useModelDownload(drop: DropContent) {
  const { files } = useServices();
  const isOnline = useIsOnline();
  const [state, setState] = useState(() =>
    drop.assetUrl ? STARTED : buildReadyState(drop, null),
  );

  const fetchModel = useEffectEvent((url: string, signal: AbortSignal) => {
    function updateState(nextState: DownloadState) {
      if (!signal.aborted) {
        setState(nextState);
      }
    }
    const request = isOnline
      ? files.downloadModel(url, {
          signal,
          expectedByteCount: drop.assetBytes,
          onProgress: progress =>
            updateState({ status: 'downloading', progress }),
        })
      : files.findCachedModel(url);
    request.then(
      uri => updateState(buildReadyState(drop, uri)),
      () => updateState({ status: 'failed' }),
    );
  });

  const activeUrl = state.status === 'downloading' ? drop.assetUrl : undefined;
  useEffect(() => {
    if (activeUrl) {
      const controller = new AbortController();
      fetchModel(activeUrl, controller.signal);
      return () => controller.abort();
    }
  }, [activeUrl]);

  return {
    state,
    retry: () => setState(STARTED),
    skip: () => setState(buildReadyState(drop, null)),
  };
}
