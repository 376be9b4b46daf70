import { useEffect, useEffectEvent, useRef } from 'react';
import type {
  ArSceneProps,
  ModelViewerProps,
} from '../../../src/services/ar.service';
import { useFakeTracking } from '../../fakes/viewHooks';
import { device } from '../device';
import { renderModel } from './renderModel';
import { Scene } from './Scene';

const BUNDLED_MODEL_IMAGES = import.meta.glob<string>(
  '../../../assets/models/*.png',
  { eager: true, import: 'default' },
);

function DownloadedModel({
  uri,
  ...props
}: ModelViewerProps & { uri: string }) {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportLoad = useEffectEvent(() => props.onModelLoad?.());
  const reportError = useEffectEvent((error: Error) =>
    props.onModelError?.(error),
  );

  useEffect(() => {
    const controller = new AbortController();
    renderModel(containerRef.current!, uri, controller.signal).then(
      () => reportLoad(),
      error => reportError(error),
    );
    return () => controller.abort();
  }, [uri]);

  return <div ref={containerRef} />;
}

function Model(props: ModelViewerProps) {
  const { model } = props;
  return (
    <div
      className="scene-model"
      data-testid="model"
      data-spinning={props.isSpinning}
      hidden={props.isModelHidden}
      onClick={() => props.onModelPress?.()}
    >
      {model.type === 'bundled' ? (
        <img
          src={BUNDLED_MODEL_IMAGES[`../../../assets/models/${model.name}.png`]}
          alt=""
          draggable={false}
          onLoad={() => props.onModelLoad?.()}
        />
      ) : (
        <DownloadedModel {...props} uri={model.uri} />
      )}
    </div>
  );
}

export function ModelViewer(props: ModelViewerProps) {
  return (
    <Scene testID="model-viewer" hasBackdrop={false} style={props.style}>
      <Model {...props} />
    </Scene>
  );
}

export function ArScene(props: ArSceneProps) {
  const isTracking = useFakeTracking(device, props);
  return (
    <Scene testID="ar-scene" hasBackdrop style={props.style}>
      {isTracking && <Model {...props} />}
    </Scene>
  );
}
