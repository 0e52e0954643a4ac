// Loaded when the first file is opened.

export { default as isUtf8 } from 'isutf8';
export { default as Papa } from 'papaparse';
