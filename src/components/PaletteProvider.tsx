import {vars} from 'nativewind';
import {useLayoutEffect, useMemo} from 'react';
import type {ReactNode} from 'react';
import {StatusBar, View, useColorScheme} from 'react-native';
import {IsDarkContext} from '../hooks/usePalette';
import {setSystemAppearance} from '../native/appearance';
import {PALETTES, ROLES, roleSlug} from '../theme/palettes';
import type {ThemePreference} from '../types/theme';

interface PaletteProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

const PaletteProvider = ({preference, children}: PaletteProviderProps) => {
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';
  const variables = useMemo(() => {
    const palette = PALETTES[isDark ? 'dark' : 'light'];
    return vars(
      Object.fromEntries(
        ROLES.map(role => [`--${roleSlug(role)}`, palette[role]]),
      ),
    );
  }, [isDark]);

  useLayoutEffect(() => setSystemAppearance(preference), [preference]);

  return (
    <IsDarkContext.Provider value={isDark}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View className="flex-1" style={variables}>
        <View className="flex-1 bg-ground">{children}</View>
      </View>
    </IsDarkContext.Provider>
  );
};

export default PaletteProvider;
