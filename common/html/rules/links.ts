import {addressOfLink, inBrackets, spellsAddress} from '../../addresses';
import type {Run} from '../../inlineHtml';
import {setMark} from '../scope';
import type {Reading, Rule, Tag} from '../scope';

const textOfRuns = (runs: Run[]) => runs.map(run => run.text).join('');

const keepAddress = (address: string, tag: Tag, reading: Reading) => {
  const {writer, links} = reading;
  const previous = links[links.length - 1];
  // Word processors cut one link into several wherever its format changes.
  const isContinued =
    previous?.address === address &&
    previous.end.line === writer.here().line &&
    writer.isInLine() &&
    !textOfRuns(writer.runsSince(previous.end)).trim();
  const start = writer.here();

  tag.atEnd.push(() => {
    let text = textOfRuns(writer.runsSince(start));
    if (isContinued) {
      previous.run.text = '';
      links.pop();
      // Pieces far back can be no part of an address that the text spells.
      text = previous.text.slice(-2 * address.length) + text;
    }
    if (text.trim()) {
      const run = {
        text: spellsAddress(text, address) ? '' : inBrackets(address),
        marks: tag.outer.marks.filter(mark => mark !== 'u'),
        isAddress: true,
      };
      writer.addAddress(run);
      links.push({address, text, end: writer.here(), run});
    }
  });
};

/** A link keeps its text and then its address, but not the underline that was its look. */
export const readLink: Rule = (tag, scope, reading) => {
  const {element, attributes, name, classes, outer} = tag;
  const href = name === 'a' ? attributes.href : undefined;
  const address = href && addressOfLink(href);
  if (address) {
    keepAddress(address, tag, reading);
  }
  if (
    href !== undefined ||
    outer.isInLink ||
    classes.includes('MsoHyperlink')
  ) {
    const isInUnderlinedText =
      outer.marks.includes('u') &&
      (outer.isInLink || element.parent?.children.length !== 1);
    scope.isInLink = true;
    setMark(scope, 'u', isInUnderlinedText);
  }
};
