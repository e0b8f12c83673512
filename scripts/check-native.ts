import { rmSync } from 'node:fs';
import { checkBundles } from './native/bundles';
import { checkManifests } from './native/manifests';
import { WORK_FOLDER, checkReleaseGuards } from './native/release';

rmSync(WORK_FOLDER, { recursive: true, force: true });
checkReleaseGuards();
checkManifests();
await checkBundles();
console.log('The native checks pass.');
