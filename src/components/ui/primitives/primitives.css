/* React Native's defaults. A layer gives way to every style that a component sets. */
@layer primitives {
  .box,
  .text {
    position: relative;
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    border: 0 solid;
    list-style: none;
  }

  .box {
    z-index: 0;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    min-width: 0;
    min-height: 0;
  }

  .text {
    display: inline;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
    unicode-bidi: plaintext;
  }

  /* Nothing can cover these, so they need no layer of their own. */
  .text:first-child,
  .text:first-child + .text {
    position: static;
  }

  .text .text {
    white-space: inherit;
    unicode-bidi: normal;
  }

  .one-line,
  .few-lines {
    max-width: 100%;
    text-overflow: ellipsis;
  }

  .one-line {
    overflow: hidden;
    white-space: nowrap;
    overflow-wrap: normal;
  }

  .few-lines {
    display: -webkit-box;
    overflow: clip;
    -webkit-box-orient: vertical;
  }
}
