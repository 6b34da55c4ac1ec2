import {test as base} from '@playwright/test';
import {describeCoreFlows} from '../editorPage/coreFlows';
import {editorUrl, HostedEditor} from '../editorPage/HostedEditor';
import {WebKitWindow} from '../../scripts/WebKitWindow';

const test = base.extend({
  editorUrl,
  webkit: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern
    async ({}, run) => {
      const window = await new WebKitWindow().open();
      await run(window);
      await window.close();
    },
    {scope: 'worker'},
  ],
  editor: async ({webkit, editorUrl: url}, run) => {
    await webkit.goto(url);
    const editor = new HostedEditor(webkit);
    await run(editor);
    await editor.expectNoProblems();
  },
});

describeCoreFlows(test);
