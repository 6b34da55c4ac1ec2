import {Parser} from 'htmlparser2';
import {COMMENT, addElement, limitNesting} from './htmlTree';
import type {HtmlElement} from './htmlTree';

/** Parses HTML where there is no DOM. The result is data, so nothing runs or loads. */
export const parseHtml = (html: string): HtmlElement => {
  const root: HtmlElement = {name: 'body', attributes: {}, children: []};
  let open = root;
  new Parser({
    onopentag: (name, attributes) => {
      open = addElement(open, name, attributes);
    },
    onclosetag: () => {
      open = open.parent ?? root;
    },
    oncomment: text => addElement(open, COMMENT, {text}),
    // A text arrives in pieces, parted at each entity.
    ontext: text => {
      const {children} = open;
      const last = children[children.length - 1];
      if (typeof last === 'string') {
        children[children.length - 1] = last + text;
      } else {
        children.push(text);
      }
    },
    // A browser reads `<!…>` as a comment, and so ends even CDATA at its first `>`.
    onprocessinginstruction: (_, text) =>
      addElement(open, COMMENT, {text: text.slice(1)}),
  }).end(limitNesting(html).replace(/<!\[CDATA\[/g, '<![cdata['));
  return root;
};
