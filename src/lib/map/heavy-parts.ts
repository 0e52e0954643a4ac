// A bundle of its own, loaded when a map is first shown.
export { default as Supercluster } from 'supercluster';

export { default as atlas } from '@/assets/map/atlas.json';
