import {
  ViroAmbientLight,
  ViroDirectionalLight,
  ViroLightingEnvironment,
} from '@reactvision/react-viro';

const ENVIRONMENT = require('../../../assets/models/environment.hdr');

/** glTF materials are metallic by default, and look black with nothing to reflect. */
export function SceneLighting() {
  return (
    <>
      <ViroLightingEnvironment source={ENVIRONMENT} />
      <ViroAmbientLight color="white" intensity={300} />
      <ViroDirectionalLight color="white" direction={[-0.4, -1, -0.6]} />
    </>
  );
}
