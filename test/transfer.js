import {importData, previewImport} from '../src/services/transfer/importData';
import {readExport} from '../src/services/transfer/readExport';
import {writeExport} from '../src/services/transfer/writeExport';

// Never rests, so that it needs no timers.
const straightOn = async () => {};

/** An export's text, and what could not be read for it. */
export const exportWithGaps = async (
  context,
  drafts = {readUnsaved: () => []},
) => {
  const pieces = [];
  const gaps = await writeExport(
    context,
    drafts,
    async piece => pieces.push(piece),
    straightOn,
  );
  return {json: pieces.join(''), gaps};
};

/** An export's text. */
export const exportOf = async (context, drafts) =>
  (await exportWithGaps(context, drafts)).json;

/** Text or bytes as a picked file, which gives at most `pieceSize` bytes a read. */
export const fileOf = (content, pieceSize = Infinity) => {
  const bytes = Buffer.from(content);
  return {
    name: 'export.json',
    size: bytes.length,
    read: async (position, length) =>
      bytes.subarray(position, position + Math.min(length, pieceSize)),
  };
};

/** Checks and imports an export's text. The preview must foretell the outcome. */
export const importInto = async (context, content, pace = straightOn) => {
  const file = await readExport(fileOf(content), straightOn);
  const offer = await previewImport(context, file, straightOn);
  const summary = await importData(context, offer, pace);
  expect(summary).toEqual(offer.summary);
  return summary;
};
