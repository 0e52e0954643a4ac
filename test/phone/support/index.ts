import '@testing-library/react-native/build/matchers/extend-expect';

export { device } from './device';
export * from './running';
export * from './screen';
