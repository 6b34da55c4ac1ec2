import {
  boardNameSchema,
  cardTitleSchema,
  columnNameSchema,
  commentSchema,
  tagNameSchema,
} from './boards';
import {checklistNameSchema, itemTextSchema} from './checklists';
import {notebookNameSchema, pageTitleSchema} from './notebooks';

const PASTED = '\nOat \r\n\r\n\tmilk\u2028and  🥛\n';

test.each(
  Object.entries({
    boardNameSchema,
    columnNameSchema,
    cardTitleSchema,
    tagNameSchema,
    checklistNameSchema,
    itemTextSchema,
    notebookNameSchema,
    pageTitleSchema,
  }),
)('%s puts pasted lines on one', (_name, schema) => {
  expect(schema.parse(PASTED)).toBe('Oat milk and  🥛');
});

test('a comment keeps its lines', () => {
  expect(commentSchema.parse('One\n\nTwo')).toBe('One\n\nTwo');
});
