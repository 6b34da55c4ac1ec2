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
      const delayIn = (receiver, direction, isFromOtherEnd) => {
        let turn = Promise.resolve();
        receiver.addEventListener(
          'message',
          event => {
            if (!event.isTrusted || !isFromOtherEnd(event)) {
              return;
            }
            event.stopImmediatePropagation();
            const {data, source} = event;
            const ms = window.bridgeDelays[direction];
            if (ms === Infinity) {
              return;
            }
            const due = new Promise(resolve => setTimeout(resolve, ms));
            turn = turn.then(async () => {
              await due;
              if (!source.closed) {
                receiver.dispatchEvent(
                  new MessageEvent('message', {data, source}),
                );
              }
            });
          },
          true,
        );
      };
      const delayFrame = frame =>
        delayIn(frame.contentWindow, 'toEditor', () => true);

      delayIn(window, 'toApp', ({source}) => source && source !== window);
      document.querySelectorAll('iframe').forEach(delayFrame);
      document.addEventListener(
        'load',
        ({target}) => target.tagName === 'IFRAME' && delayFrame(target),
        true,
      );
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
