/**
 * Each face is its own family. iOS finds it by PostScript name and Android by
 * file name, so the files in assets/fonts are named for the former.
 */
export const FONTS = {
  regular: 'SourceSans3-Regular',
  semibold: 'SourceSans3-SemiBold',
  bold: 'SourceSans3-Bold',
};
