/** Styles rather than classes, as nativewind only approximates a box shadow. */
export const SHADOWS = {
  resting: {boxShadow: '0 1px 3px rgba(0, 0, 0, 0.08)'},
  raised: {boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)'},
};
