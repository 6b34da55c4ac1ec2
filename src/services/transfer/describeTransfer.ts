/** What the user is told before an import, after it, and after an export. */
import type {SharedFile} from '../../types/files';
import {countOf} from '../../utils/countOf';
import {formatWhen} from '../../utils/formatWhen';
import {MAX_IMPORT_BYTES, MAX_IMPORT_MB} from './exportFormat';
import type {Counts, ImportSummary} from './Merge';
import type {ExportGaps} from './writeExport';

/** An outline names these only when there is nothing larger. */
const SMALL_KINDS = ['tag', 'column', 'comment', 'card tag'];
const MAX_NAMED_PAGES = 100;

const listOf = (parts: string[]) =>
  parts.length > 1
    ? `${parts.slice(0, -1).join(', ')} and ${parts[parts.length - 1]}`
    : parts.join('');

const listCounts = (counts: Counts, nouns = Object.keys(counts)) =>
  listOf(nouns.map(noun => countOf(counts[noun], noun)));

const outline = (counts: Counts) => {
  const all = Object.keys(counts);
  const large = all.filter(noun => !SMALL_KINDS.includes(noun));
  return listCounts(counts, large.length > 0 ? large : all);
};

export const changesAnything = ({
  added,
  differingPages,
  settings,
}: ImportSummary) =>
  Object.keys({...added, ...settings}).length > 0 || differingPages > 0;

const describeNews = (summary: ImportSummary) => {
  const added = listCounts(summary.added);
  if (!changesAnything(summary)) {
    return 'Nothing in it is new to this device.';
  }
  return added === listCounts(summary.inFile)
    ? added && 'All of it is new to this device.'
    : added && `New to this device: ${added}.`;
};

/** The paragraphs of the question before an import. */
export const describeImport = (summary: ImportSummary): string[] => {
  const {
    exportedAt,
    inFile,
    differingPages: differing,
    damagedPageIds,
    settings,
  } = summary;
  return [
    `This file holds ${outline(inFile) || 'only settings'}.` +
      (exportedAt ? ` Exported: ${formatWhen(exportedAt)}.` : ''),
    describeNews(summary),
    differing > 0 &&
      `${countOf(differing, 'page')} ${differing === 1 ? 'differs' : 'differ'}. The later text will be the page, and the other an earlier version.`,
    damagedPageIds.length > 0 &&
      `${countOf(damagedPageIds.length, 'page')} on this device can't be read. The file's text ${'recovered page' in summary.added ? 'will be added' : 'is already there'} as a copy.`,
    summary.hiddenPages > 0 &&
      `On this device, ${countOf(summary.hiddenPages, 'page')} of the file will stay under Deleted pages or Deleted notebooks until restored.`,
    Object.keys(settings).length > 0 &&
      "Settings that you haven't changed will follow the file.",
    listCounts(summary.added) !== listCounts(inFile) &&
      "Cards, items and names that this device already has stay as they are here, except that a card gains any of the file's tags and comments that it lacks.",
    changesAnything(summary) && 'Nothing here will be removed.',
  ].filter((paragraph): paragraph is string => !!paragraph);
};

export const describeImported = ({
  added,
  differingPages: differing,
}: ImportSummary) => {
  const parts = [
    outline(added) && `Imported ${outline(added)}.`,
    differing > 0 && `Merged ${countOf(differing, 'page')}.`,
  ];
  return parts.filter(Boolean).join(' ') || 'Imported the settings.';
};

/** The paragraphs of a warning after an export, or none if all is well. */
export const describeExport = (
  {pages, kinds}: ExportGaps,
  {size}: Pick<SharedFile, 'size'>,
): string[] => {
  const unnamed = pages.length - MAX_NAMED_PAGES;
  return [
    size > MAX_IMPORT_BYTES &&
      `This file is ${Math.ceil(size / 1_000_000)} MB, and Import data takes at most ${MAX_IMPORT_MB} MB. It is complete, but the app can't read it back.`,
    pages.length + kinds.length > 0 &&
      'Part of your data is damaged on this device. All that could be read is in the file.',
    kinds.length > 0 &&
      `Some ${listOf(kinds.map(noun => `${noun}s`))} lost their details or are missing.`,
    pages.length > 0 &&
      [
        `${countOf(pages.length, 'page')} could not be read:`,
        ...pages.slice(0, MAX_NAMED_PAGES).map(page => `• ${page}`),
        ...(unnamed > 0 ? [`and ${unnamed} more`] : []),
      ].join('\n'),
  ].filter((paragraph): paragraph is string => !!paragraph);
};
