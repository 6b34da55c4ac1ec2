import {htmlToLines} from '../common/pageHtml';
import {lineCount} from '../src/database/pages/pageBody';
import {applyPatch} from '../src/services/editor/pageText';

/** Types a title or text into a page's draft, and leaves, which tries to save it. */
export const editDraft = async (drafts, pageId, {title, html}) => {
  const hold = drafts.hold(pageId);
  const draft = await hold.draft;
  const {text, place} = draft;
  const splice =
    html === undefined
      ? {from: 0, removed: 0, lines: []}
      : {from: 0, removed: lineCount(text.body), lines: htmlToLines(html)};
  const patch = {title, ...splice, place};
  draft.edit(patch, text, applyPatch(text, patch));
  await draft.save();
  hold.release();
};
