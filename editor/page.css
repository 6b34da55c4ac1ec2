@import 'prosemirror-view/style/prosemirror.css';

html {
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
  background: var(--surface, transparent);
  color: var(--ink);
  caret-color: var(--accent);
  font-family:
    'Source Sans 3',
    -apple-system,
    sans-serif;
  line-height: 1.5;
}

/* Until the app has sent its colours, its own ground shows through. */
html:not(.is-themed) body {
  visibility: hidden;
}

body,
p,
h1,
h2,
h3,
ul,
ol,
blockquote {
  margin: 0;
  padding: 0;
}

.title {
  position: relative;
  margin: 0.75rem 20px 0;
  font-size: 1.7rem;
  font-weight: 700;
  line-height: 1.18;
}

/* The copy gives the field its height, and shows the matches of a find. */
.title > * {
  box-sizing: border-box;
  padding: 0.3rem 0;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

.title > div {
  color: transparent;
}

.title > div::after {
  content: '\200b';
}

.title > textarea {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border: 0;
  border-radius: 0;
  outline: none;
  overflow: hidden;
  resize: none;
  background: none;
  color: inherit;
  font: inherit;
}

.title.has-matches > div {
  color: inherit;
}

.title.has-matches > textarea {
  color: transparent;
}

.title > textarea::placeholder,
[aria-placeholder] p::before {
  color: var(--softInk);
  font-style: italic;
  font-weight: 400;
  opacity: 1;
}

/* With a title of one line, it fills the window and no more. */
.ProseMirror {
  box-sizing: border-box;
  min-height: calc(100vh - 3.4rem);
  padding-block: 0 96px;
  outline: none;
  tab-size: 3em;
}

/* A section holds its margins in, as it does while skipped, and so keeps one height. */
.section > div {
  display: flow-root;
}

.section {
  padding-inline: 20px;
}

.is-undrawn {
  contain: size;
}

/* Skipped text is missing from the accessibility tree. */
html:not(.is-read-aloud) .is-long > .section:not(.is-live, .is-undrawn),
html.is-opening .section:not(.is-live, .is-undrawn) {
  content-visibility: auto;
}

/* See view/wideSelection.ts. `content-visibility: hidden` would cost Chromium seconds a frame. */
@supports (content-visibility: auto) {
  html:not(.is-read-aloud)
    .is-long.has-wide-selection
    > .section:not(.is-live, [data-near]) {
    content-visibility: visible;
    contain: size;
  }

  html:not(.is-read-aloud)
    .is-long.has-wide-selection
    > .section:not(.is-live, [data-near])
    > div {
    display: none;
  }
}

::selection {
  background: var(--selection);
}

/*
 * A list may be cut between sections, so it has no gap of its own. Paragraphs
 * keep more room above than below, which ties a list to the line that leads in.
 */
p {
  padding-block: 0.55em 0.25em;
}

li p {
  padding-block: 0.1em;
}

h1,
h2,
h3 {
  padding-block: 0.85rem 0.1rem;
  line-height: 1.25;
}

:is(h1, h2, h3) + p {
  padding-top: 0.2em;
}

h1 {
  font-size: 1.38em;
}

h2 {
  font-size: 1.2em;
}

h3 {
  font-size: 1.06em;
}

[aria-placeholder] p::before {
  content: 'Start writing';
  position: absolute;
  pointer-events: none;
}

blockquote {
  margin-block: 0.75rem 0.45rem;
  padding-inline-start: 0.8em;
  border-inline-start: 3px solid var(--accent);
  color: var(--softInk);
}

blockquote > :is(p, h1, h2, h3) {
  padding-block: 0.3rem;
}

.continues-quote {
  margin-top: -1.2rem;
}

/* The indent is the item's, not the list's, so each takes its own side. */
li {
  margin-inline-start: 1.6em;
}

li li li {
  margin-inline-start: min(1.6em, 5vw);
}

li::marker {
  color: var(--softInk);
}

ol ol {
  list-style-type: lower-alpha;
}

ol ol ol {
  list-style-type: decimal;
}

li[data-checked] {
  list-style: none;
}

li[data-checked] > div > p {
  padding-block: max(0.2em, (44px - 1.5em) / 2);
}

li[data-checked='true'] > div > p {
  color: var(--softInk);
}

[role='checkbox'] {
  position: absolute;
  top: 0;
  inset-inline-end: 100%;
  width: max(44px, 1.6em);
  height: max(44px, 1.9em);
  cursor: pointer;
  -webkit-user-select: none;
  user-select: none;
}

[aria-readonly='true'] [role='checkbox'] {
  cursor: default;
}

[role='checkbox']::before,
[aria-checked='true']::after {
  content: '';
  position: absolute;
  top: calc(50% - 0.55em);
  inset-inline-end: 0.5em;
  box-sizing: border-box;
  width: 1.1em;
  height: 1.1em;
}

[role='checkbox']::before {
  border: 0.1em solid var(--softInk);
  border-radius: 0.28em;
}

[role='checkbox']:active::before {
  opacity: 0.6;
}

[aria-checked='true']::before {
  border-color: var(--accent);
  background: var(--accent);
}

[aria-checked='true']::after {
  background: var(--surface);
  clip-path: polygon(18% 53%, 27% 44%, 42% 59%, 73% 27%, 82% 36%, 42% 77%);
}

.match {
  border-radius: 2px;
  background: var(--highlight);
  color: var(--ink);
}

.match.is-current {
  background: var(--accent);
  color: var(--surface);
}

.address {
  color: var(--accent);
  text-decoration: underline;
  overflow-wrap: anywhere;
}
