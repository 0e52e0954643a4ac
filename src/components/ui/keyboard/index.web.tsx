// The browser resizes the page around its own keyboard.
export { Fragment as AboveKeyboard, Fragment as InputRoot } from 'react';
export { ScrollView as PageScroll } from 'react-native';
