export default {
  image: {
    share: 'Share as image',
    copyCommand: 'Copy as Image',
    saveCommand: 'Save as Image',
    copy: 'Copy image',
    save: 'Save image',
    preview: 'Image of {{title}}',
    copied: 'Image copied',
    copyRefused: 'The clipboard didn’t take the image. Save it instead.',
  },
};
