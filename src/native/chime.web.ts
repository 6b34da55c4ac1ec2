const CHIME = new URL(
  '../../android/app/src/main/res/raw/chime.wav',
  import.meta.url,
);

export const playChime = () => {
  // A browser refuses sound until the page has been touched.
  new Audio(CHIME.href).play().catch(() => {});
};
