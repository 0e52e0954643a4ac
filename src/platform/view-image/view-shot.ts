// This is a separate bundle because it pulls in html2canvas in the browser.
export { captureRef } from 'react-native-view-shot';
