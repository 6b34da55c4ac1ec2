import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import type {Appearance} from '../../../common/controlMessages';
import {useIsScreenReaderOn} from '../../native/screenReader';
import {usePalette} from '../usePalette';

export const useEditorAppearance = (): Appearance => {
  const {palette, isDark} = usePalette();
  const {fontScale} = useWindowDimensions();
  const isScreenReaderOn = useIsScreenReaderOn();
  return useMemo(() => {
    const {surface, line, ink, softInk, accent, highlight} = palette;
    const colors = {surface, line, ink, softInk, accent, highlight};
    return {colors, isDark, fontScale, isScreenReaderOn};
  }, [palette, isDark, fontScale, isScreenReaderOn]);
};
