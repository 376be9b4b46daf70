import { createContext, useContext, type ComponentType } from 'react';

/**
 * A Viro navigator reads `initialScene` once and passes it no props. The
 * returned context carries changing props from the navigator's parent to `Scene`.
 */
export function createScene<Props extends object>(Scene: ComponentType<Props>) {
  const ScenePropsContext = createContext<Props | null>(null);

  function ConnectedScene() {
    const props = useContext(ScenePropsContext);
    if (!props) {
      throw new Error('Viro scene was rendered outside ScenePropsContext');
    }
    return <Scene {...props} />;
  }

  return { ScenePropsContext, initialScene: { scene: ConnectedScene } };
}
