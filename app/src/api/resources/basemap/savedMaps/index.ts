export * from './groundMap';
export * from './manifests';
export * from './tileFiles';
