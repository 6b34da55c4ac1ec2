import {once} from 'node:events';
import {createServer} from 'node:http';
import {test as base} from '@playwright/test';
import {describeCoreFlows} from '../editorPage/coreFlows';
import {HOSTED_PAGE, HostedEditor} from '../editorPage/HostedEditor';
import {WebKitWindow} from './WebKitWindow';

const test = base.extend({
  webkit: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern
    async ({}, run) => {
      const server = createServer((_, response) =>
        response.setHeader('content-type', 'text/html').end(HOSTED_PAGE),
      ).listen(0, '127.0.0.1');
      await once(server, 'listening');
      const window = await new WebKitWindow().open();
      await run({window, url: `http://127.0.0.1:${server.address().port}/`});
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
