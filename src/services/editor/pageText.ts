import {readLinesOf} from '../../../common/html/readLinesOf';
import type {Patch, Place} from '../../../common/syncMessages';
import {
  bodyOf,
  bodyToHtml,
  previewsOf,
  spliceBody,
} from '../../database/pages/pageBody';
import type {PageBody} from '../../database/pages/pageBody';

/** A page's title and text at one moment. It is replaced, and never changed. */
export interface PageText {
  /** As typed. It is trimmed when it is stored. */
  title: string;
  body: PageBody;
}

/** What the editor can show. Only a Draft can be edited. */
export interface ShownPage {
  pageId: string;
  text: PageText;
  place: Place;
}

export const TOP_OF_PAGE: Place = {line: 0, offset: 0};

/** An edit always makes a new body, so this need not read the text. */
export const isSameText = (a?: PageText, b?: PageText) =>
  a?.body === b?.body && a?.title === b?.title;

export const hasWords = (body: PageBody) => previewsOf(body)[0] !== '';

/** The same words in our format, for stored HTML that damage has put out of it. */
export const repairBody = (body: PageBody) =>
  bodyOf(readLinesOf(bodyToHtml(body)));

export const applyPatch = (text: PageText, patch: Patch): PageText => {
  const isTitleOnly = patch.removed === 0 && patch.lines.length === 0;
  return {
    title: patch.title ?? text.title,
    body: isTitleOnly ? text.body : spliceBody(text.body, patch),
  };
};
