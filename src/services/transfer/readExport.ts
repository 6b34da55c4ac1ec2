/**
 * Reads a file and checks all of it, before anything is written. Whatever is wrong
 * becomes a Refusal that names the cause and the record. What comes back is within
 * every limit of the app. Its pages' HTML is sanitised later, as it is stored.
 */
import type {z} from 'zod';
import {MAX_PAGE_LENGTH} from '../../../common/pageLines';
import {MAX_COLUMNS} from '../../types/boards';
import type {PickedFile} from '../../types/files';
import {countOf} from '../../utils/countOf';
import {stageOf} from '../../utils/pace';
import type {Pace} from '../../utils/pace';
import {NotTextError, readTextPieces} from '../../utils/readFile';
import {Refusal} from '../write';
import {
  BOARD,
  CARD,
  EXPORT_FORMAT,
  FILE_LISTS,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MB,
  PAGE,
  TAG,
  isPage,
  nameRecord,
  settingsSchema,
  timeSchema,
} from './exportFormat';
import type {FileRecord, RecordKind, Settings} from './exportFormat';
import {JsonError, JsonInPieces} from './JsonInPieces';
import {fitsInPage} from './mergePage';

const NOT_OURS_MESSAGE = 'This file is not an export from Kanban Task Focus.';
const CUT_OFF_MESSAGE =
  'This file is cut off before its end. Copy or download it again.';

/** Longer than any valid field, and not worth counting or sanitising. */
const HOPELESS_LENGTH = 2 * MAX_PAGE_LENGTH;

type Unchecked = Record<string, unknown>;

export interface CheckedExport {
  exportedAt?: string;
  settings: Settings;
  /** Holds the file's lists, as a record holds its children. */
  lists: Unchecked;
  recordCount: number;
  pageIds: ReadonlySet<string>;
}

const isObject = (value: unknown): value is Unchecked =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const parseFile = async (file: PickedFile, pace: Pace) => {
  const json = new JsonInPieces();
  let fractionRead = 0;
  let isOurs = false;
  try {
    await readTextPieces(file, (text, fraction) => {
      // This only chooses the words of a refusal.
      isOurs ||= /"(format|exportedAt|contentHtml)"/.test(text);
      json.add(text);
      return pace((fractionRead = fraction));
    });
    return json.end();
  } catch (error) {
    if (error instanceof NotTextError) {
      // The last character may have been cut in half.
      throw new Refusal(
        isOurs && fractionRead === 1
          ? CUT_OFF_MESSAGE
          : 'This file is not text in UTF-8, so it is not an export or has been changed.',
      );
    }
    if (!(error instanceof JsonError)) {
      throw error;
    }
    if (file.size === 0) {
      throw new Refusal('This file is empty. Copy or download it again.');
    }
    const messages = {
      notAnObject:
        'This file is not an export as it stands: other text surrounds its JSON.',
      cutOff: CUT_OFF_MESSAGE,
      broken: `This file is damaged: the record that starts on line ${error.line} is not valid JSON.`,
    };
    throw new Refusal(isOurs ? messages[error.fault] : NOT_OURS_MESSAGE);
  }
};

const refuse = (where: string, cause: string): never => {
  throw new Refusal(`${where[0].toUpperCase()}${where.slice(1)}: ${cause}`);
};

const invalid = (field: string) => `“${field}” is missing or not valid.`;

const checkFields = <Schema extends z.ZodObject>(
  schema: Schema,
  record: Unchecked,
  describe: () => string,
): z.output<Schema> => {
  for (const field in record) {
    const value = record[field];
    if (typeof value === 'string' && value.length > HOPELESS_LENGTH) {
      refuse(describe(), `“${field}” is far over its limit.`);
    }
  }
  const {data, error} = schema.safeParse(record);
  if (!error) {
    return data;
  }
  const [{code, message, path}] = error.issues;
  // Only the app's own rules have messages that are written for people.
  return refuse(
    describe(),
    code === 'custom' ? message : invalid(String(path[0])),
  );
};

/** The rules that a record's schema can't hold. Gives the cause if one is broken. */
const findFault = (
  kind: RecordKind,
  record: Unchecked,
  boardTags: Set<unknown>,
) => {
  if (kind === BOARD) {
    const {length} = record.columns as unknown[];
    return length >= 1 && length <= MAX_COLUMNS
      ? undefined
      : `It has ${countOf(length, 'column')}, and a board has 1 to ${MAX_COLUMNS}.`;
  }
  if (kind === CARD) {
    if (!Array.isArray(record.tagIds)) {
      return invalid('tagIds');
    }
    return record.tagIds.every(id => boardTags.has(id))
      ? undefined
      : 'It has a tag that its board does not have.';
  }
  if (isPage(kind)) {
    if (typeof record.contentHtml !== 'string') {
      return invalid('contentHtml');
    }
    return fitsInPage(record.contentHtml)
      ? undefined
      : 'It is past the limit of 2,000,000 characters, formatting included.';
  }
  return undefined;
};

const countRecords = (
  holder: unknown,
  lists: Record<string, RecordKind> = {},
) => {
  let count = 0;
  for (const [name, kind] of Object.entries(lists)) {
    const records = isObject(holder) && holder[name];
    for (const record of Array.isArray(records) ? records : []) {
      count += 1 + (kind.children ? countRecords(record, kind.children) : 0);
    }
  }
  return count;
};

/** Checks each record and tidies it in place, since a copy would double the memory. */
const checkRecords = async (content: Unchecked, pace: Pace) => {
  const total = countRecords(content, FILE_LISTS);
  const seenIds = new Map<string, Set<string>>();
  let boardTags = new Set<unknown>();
  let done = 0;

  const checkLists = async (
    holder: Unchecked,
    lists: Record<string, RecordKind>,
    describeHolder?: () => string,
  ) => {
    for (const [name, kind] of Object.entries(lists)) {
      const records = (holder[name] ??= kind.isDeleted ? [] : undefined);
      if (!Array.isArray(records) || !records.every(isObject)) {
        return refuse(describeHolder?.() ?? 'the file', invalid(name));
      }
      const ids = seenIds.get(kind.table) ?? new Set();
      seenIds.set(kind.table, ids);
      for (const [index, record] of records.entries()) {
        const describe = () =>
          nameRecord(kind, record, index) +
          (describeHolder ? ` in ${describeHolder()}` : '');
        if (kind.parentField) {
          record[kind.parentField] = holder.id;
        }
        const {id} = Object.assign(
          record,
          checkFields(kind.schema, record, describe),
        ) as FileRecord;
        if (!kind.isDeleted) {
          record.deletedAt = null;
        }
        if (ids.has(id)) {
          refuse(describe(), 'Another record of its kind has the same id.');
        }
        ids.add(id);
        if (kind.children) {
          await checkLists(record, kind.children, describe);
        }
        const fault = findFault(kind, record, boardTags);
        if (fault) {
          refuse(describe(), fault);
        }
        await pace((done += 1) / total);
      }
      // A board's tags come before its cards.
      if (kind === TAG) {
        boardTags = new Set(records.map(({id}) => id));
      }
    }
  };

  await checkLists(content, FILE_LISTS);
  return {
    recordCount: total,
    pageIds: seenIds.get(PAGE.table) ?? new Set<string>(),
  };
};

export const readExport = async (
  file: PickedFile,
  pace: Pace,
): Promise<CheckedExport> => {
  if (file.size > MAX_IMPORT_BYTES) {
    throw new Refusal(
      `This file is ${Math.ceil(file.size / 1_000_000)} MB, and the limit for an import is ${MAX_IMPORT_MB} MB.`,
    );
  }
  const content = await parseFile(file, stageOf(pace, 0, 0.4));
  const {format, exportedAt, settings} = content;
  if (typeof format === 'number' && format > EXPORT_FORMAT) {
    throw new Refusal(
      `This file is of a newer format (${format}). Update the app to import it.`,
    );
  }
  if (!['exportedAt', 'notebooks'].some(name => name in content)) {
    throw new Refusal(NOT_OURS_MESSAGE);
  }
  if (format !== EXPORT_FORMAT) {
    refuse('the file', invalid('format'));
  }
  return {
    exportedAt: timeSchema.safeParse(exportedAt).data,
    settings: isObject(settings)
      ? checkFields(settingsSchema, settings, () => 'the settings')
      : refuse('the file', invalid('settings')),
    lists: content,
    ...(await checkRecords(content, stageOf(pace, 0.4, 1))),
  };
};
