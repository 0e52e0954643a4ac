export { device, SIZES } from './device';
export { sizeOf, styleOf } from './doubles/react-native';
export { contentAt } from './doubles/storage';
export * from './running';
export * from './screen';
export * from './touch';
