// The app keeps the editor waiting with no page. That time is used for what the
// first page would otherwise pay for: decoding fonts and running code once.
import {htmlToLines} from '../../common/pageHtml';
import {createPageState} from '../model/pageState';
import {centreCaret} from './scrolling';
import {ShownPage} from './ShownPage';

const FONT_STYLES = ['400', '700', 'italic 400', 'italic 700'];

const MARKS = '<strong>b <em>c</em></strong> <em>d</em> <u>e</u> <s>f</s>';
const SAMPLE =
  `<h1>A</h1><h2>A</h2><h3>A</h3><p>${MARKS} &amp;<br />${'word '.repeat(120)}</p>` +
  '<ol><li><p>a</p><ul><li><p>b</p></li></ul></li></ol>' +
  '<ul><li data-checked="true"><p>a</p></li></ul>' +
  '<blockquote><p>a</p></blockquote>';
/** Enough to make a long page, which takes all the paths that a short one does. */
const SAMPLE_REPEATS = 150;

const ignore = () => {};

/** Draws a sample and removes it within one task, so that it is never painted. */
const drawSample = () => {
  const lines = htmlToLines(SAMPLE.repeat(SAMPLE_REPEATS)) ?? [];
  const page = new ShownPage(createPageState(lines, 'A'), {
    isEditable: () => true,
    report: ignore,
    reportChange: ignore,
    reportPlace: ignore,
  });
  centreCaret(page.view);
  page.reportControls();
  page.destroy();
};

/** `isWaiting` says that no page has been asked for yet. */
export const warmUp = async (isWaiting: () => boolean) => {
  await Promise.all(
    FONT_STYLES.map(style =>
      document.fonts.load(`${style} 1em 'Source Sans 3'`),
    ),
  );
  if (isWaiting()) {
    drawSample();
  }
};
