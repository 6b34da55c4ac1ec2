import type {PickOptions, PickedFile} from '../types/files';

/** A browser reads a file where it is, so there are no copies. */
export const removePickedFiles = async () => {};

const choose = ({isMultiple = false, extensions}: PickOptions) =>
  new Promise<File[]>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = isMultiple;
    input.accept = extensions.join();
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    // Safari sends no events to an input that is outside the document.
    document.body.append(input);
    input.click();
  });

const toPickedFile = (file: File): PickedFile => ({
  name: file.name,
  size: file.size,
  read: async (position, length) =>
    new Uint8Array(await file.slice(position, position + length).arrayBuffer()),
});

export const withPickedFiles = async <Result>(
  options: PickOptions,
  task: (files: PickedFile[]) => Promise<Result>,
): Promise<Result | undefined> => {
  const files = await choose(options);
  return files.length > 0 ? task(files.map(toPickedFile)) : undefined;
};
