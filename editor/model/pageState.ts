import {history} from 'prosemirror-history';
import {EditorState} from 'prosemirror-state';
import type {Line} from '../../common/pageLines';
import {shortcuts} from '../commands/shortcuts';
import {buildSections} from './buildSections';
import {findPlugin} from './findMatches';
import {lineToNode} from './lineNodes';
import {schema} from './schema';
import {sizeLimit} from './sizeLimit';
import {tidyStructure} from './tidyStructure';
import {titlePlugin} from './title';

const UNDO_DEPTH = 500;

/** A page's title, document, undo history and rules. It needs no DOM. */
export const createPageState = (
  lines: readonly Line[],
  title = '',
): EditorState =>
  EditorState.create({
    title,
    doc: schema.nodes.doc.create(
      null,
      buildSections(lines.map(line => ({...line, node: lineToNode(line)}))),
    ),
    plugins: [
      history({depth: UNDO_DEPTH}),
      sizeLimit,
      tidyStructure,
      shortcuts,
      // Find reads the title, so it comes after it.
      titlePlugin,
      findPlugin,
    ],
  });
