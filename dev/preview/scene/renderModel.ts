import {
  Box3,
  PerspectiveCamera,
  PMREMGenerator,
  Scene,
  Sphere,
  WebGLRenderer,
} from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';
import { RoomEnvironment } from 'three/addons/environments/RoomEnvironment.js';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

const CANVAS_SIZE_PX = 560;

/** Draws the GLB at `uri` in `container` until `signal` aborts. Dragging turns it. */
export async function renderModel(
  container: HTMLElement,
  uri: string,
  signal: AbortSignal,
) {
  const { scene: model } = await new GLTFLoader().loadAsync(uri);
  if (signal.aborted) {
    return;
  }
  const { center, radius } = new Box3()
    .setFromObject(model)
    .getBoundingSphere(new Sphere());
  const camera = new PerspectiveCamera(30, 1, radius / 10, radius * 10);
  camera.position
    .set(0.3, 0.22, 1)
    .setLength(radius * 3.7)
    .add(center);

  const renderer = new WebGLRenderer({ alpha: true, antialias: true });
  renderer.setSize(CANVAS_SIZE_PX, CANVAS_SIZE_PX, false);
  container.append(renderer.domElement);

  const scene = new Scene().add(model);
  scene.environment = new PMREMGenerator(renderer).fromScene(
    new RoomEnvironment(),
    0,
    0.1,
    100,
    { size: 64 },
  ).texture;

  const controls = new OrbitControls(camera, renderer.domElement);
  controls.enablePan = false;
  controls.enableZoom = false;
  controls.target.copy(center);
  controls.update();
  controls.addEventListener('change', () => renderer.render(scene, camera));
  renderer.render(scene, camera);

  signal.addEventListener('abort', () => {
    controls.dispose();
    renderer.dispose();
    renderer.domElement.remove();
  });
}
