import type {Page} from '@playwright/test';

/**
 * Holds each message between the app and the editor for a while, in order, as a
 * phone's bridge may. Infinity loses them. What a web view has yet to send dies
 * with it. Call again to change the delays; a reload removes them.
 */
export const delayBridge = async (page: Page, {toApp = 0, toEditor = 0}) => {
  await page.evaluate(
    delays => {
      const isInstalled = !!window.bridgeDelays;
      window.bridgeDelays = delays;
      if (isInstalled) {
        return;
      }
      const lanes = {toApp: Promise.resolve(), toEditor: Promise.resolve()};
      const carry = (lane, deliver) => {
        const ms = window.bridgeDelays[lane];
        if (ms !== Infinity) {
          const due = new Promise(resolve => setTimeout(resolve, ms));
          lanes[lane] = lanes[lane].then(() => due).then(deliver);
        }
      };

      const delayed = new WeakSet();
      const delayPostsTo = view => {
        if (!delayed.has(view)) {
          delayed.add(view);
          const post = view.postMessage.bind(view);
          view.postMessage = (...args) =>
            carry('toEditor', () => view.closed || post(...args));
        }
      };
      const carryToApp = (source, data) => {
        const late = new MessageEvent('message', {data, source});
        carry('toApp', () => source.closed || dispatchEvent(late));
      };

      // The app already listens to this view, so its messages are held as they are sent.
      const current = document.querySelector('iframe')?.contentWindow;
      if (current) {
        delayPostsTo(current);
        current.ReactNativeWebView.postMessage = data =>
          carryToApp(current, data);
      }
      // Later views are heard here first, and speak before they are spoken to.
      addEventListener('message', event => {
        const {isTrusted, data, source} = event;
        if (isTrusted && source && source !== window && source !== current) {
          event.stopImmediatePropagation();
          delayPostsTo(source);
          carryToApp(source, data);
        }
      });
    },
    {toApp, toEditor},
  );
};

/** Makes each transaction take `delayMs`, or fail as on a full disk. Reads are spared. */
export const hinderWrites = (page: Page, {delayMs = 0, isFailing = false}) =>
  page.evaluate(
    fault => {
      const worker = window.databaseWorker;
      worker.postMessage = (request, ports) => {
        const pass = () =>
          Worker.prototype.postMessage.call(worker, request, ports);
        if (!request.statements) {
          pass();
        } else if (fault.isFailing) {
          ports[0].postMessage({error: 'database or disk is full'});
        } else {
          setTimeout(pass, fault.delayMs);
        }
      };
    },
    {delayMs, isFailing},
  );
