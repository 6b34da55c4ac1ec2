export const readClipboardText = (): Promise<string> =>
  navigator.clipboard.readText();

export const writeClipboardText = (text: string): Promise<void> =>
  navigator.clipboard.writeText(text);
