import {COMMENT, addElement, limitNesting} from '../../common/html/htmlTree';
import type {HtmlElement} from '../../common/html/htmlTree';

const parseBody = (html: string): HTMLElement => {
  // A form's fields would hide its own properties of the same name.
  const formless = html.replace(/<(\/?)form(?=[\s/>])/gi, '<$1section');
  // Opening the body first keeps a space at the start of a fragment.
  const source = new DOMParser().parseFromString(
    `<!doctype html><body>${limitNesting(formless)}`,
    'text/html',
  );
  // An image named "body" would hide `source.body`.
  return Reflect.get(Document.prototype, 'body', source);
};

const attributesOf = (element: Element) => {
  const attributes: Record<string, string> = {};
  for (const name of element.getAttributeNames()) {
    attributes[name] = element.getAttribute(name) ?? '';
  }
  return attributes;
};

/** Parses HTML with the browser, in a document in which nothing runs or loads. */
export const parseInert = (html: string): HtmlElement => {
  const body = parseBody(html);
  const root = {name: 'body', attributes: attributesOf(body), children: []};
  const unfilled: [Element, HtmlElement][] = [[body, root]];
  for (let pair = unfilled.pop(); pair; pair = unfilled.pop()) {
    const [source, copy] = pair;
    for (let node = source.firstChild; node; node = node.nextSibling) {
      if (node instanceof Element) {
        const child = addElement(copy, node.localName, attributesOf(node));
        unfilled.push([node, child]);
      } else if (node instanceof Text) {
        copy.children.push(node.data);
      } else if (node instanceof Comment) {
        addElement(copy, COMMENT, {text: node.data});
      }
    }
  }
  return root;
};
