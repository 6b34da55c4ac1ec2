import {createServer} from 'node:http';
import {test as base} from '@playwright/test';
import {describeCoreFlows} from '../editorPage/coreFlows';
import {HOSTED_PAGE, HostedEditor} from '../editorPage/HostedEditor';
import {listenOnLoopback} from '../../scripts/loopback';
import {WebKitWindow} from '../../scripts/WebKitWindow';

const test = base.extend({
  webkit: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern
    async ({}, run) => {
      const server = createServer((_, response) =>
        response.setHeader('content-type', 'text/html').end(HOSTED_PAGE),
      );
      const url = await listenOnLoopback(server);
      const window = await new WebKitWindow().open();
      await run({window, url});
      await window.close();
      server.close();
    },
    {scope: 'worker'},
  ],
  editor: async ({webkit: {window, url}}, run) => {
    await window.goto(url);
    const editor = new HostedEditor(window);
    await run(editor);
    await editor.expectNoProblems();
  },
});

describeCoreFlows(test);
