const { CodeGenerator } = require('expo/config-plugins');

/** Adds a tagged block of Kotlin above the line that `anchor` matches. */
module.exports = (anchor, tag, newSrc, src) =>
  CodeGenerator.mergeContents({ tag, src, newSrc, anchor, offset: 0, comment: '//' }).contents;
