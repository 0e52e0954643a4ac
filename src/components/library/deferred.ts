export { LibraryScreen } from './library-screen';
export { TemplatePreview } from './template-preview';
