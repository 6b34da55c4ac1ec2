// A browser's screen reader speaks the alert and dialog roles by itself.
export const announce = (_message: string) => {};

export const focusScreenReader = (_view: unknown) => {};
