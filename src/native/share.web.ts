// The browser reads the file after the click has returned.
const KEPT_MS = 60_000;

/** A download leaves no file of ours behind. */
export const removeSharedFiles = async () => {};

export const shareJsonFile = async (name: string, json: string) => {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([json], {type: 'application/json'}));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
};
