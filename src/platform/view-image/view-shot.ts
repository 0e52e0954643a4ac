// A bundle of its own: in the browser this brings html2canvas.
export { captureRef } from 'react-native-view-shot';
