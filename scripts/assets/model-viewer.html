<!doctype html>
<script type="importmap">
  {
    "imports": {
      "three": "/node_modules/three/build/three.module.js",
      "three/addons/": "/node_modules/three/examples/jsm/"
    }
  }
</script>
<script type="module">
  import * as THREE from 'three';
  import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';

  const name = new URLSearchParams(location.search).get('name');
  const { scene: model } = await new GLTFLoader().loadAsync(
    `/assets/models/${name}.glb`,
  );
  model.rotation.set(0.16, -0.36, 0);

  const keyLight = new THREE.DirectionalLight('white', 2.7);
  keyLight.position.set(-1.6, 1.8, 2);
  const fillLight = new THREE.DirectionalLight('white', 0.7);
  fillLight.position.set(2, -0.4, 1);
  const scene = new THREE.Scene().add(
    model,
    keyLight,
    fillLight,
    new THREE.AmbientLight('white', 1.9),
  );

  const camera = new THREE.PerspectiveCamera(20, 1);
  camera.position.z = 3.35;

  const renderer = new THREE.WebGLRenderer({
    alpha: true,
    antialias: true,
    preserveDrawingBuffer: true,
  });
  renderer.setSize(1536, 1536);
  renderer.render(scene, camera);
  document.body.append(renderer.domElement);
</script>
