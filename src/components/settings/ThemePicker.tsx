import {View} from 'react-native';
import {useStoreSelector} from '../../hooks/useStore';
import {useChooseThemeMutation} from '../../store/settingsApi';
import Tappable from '../Tappable';
import Typography from '../Typography';

const THEMES = [
  {theme: 'system', label: 'System'},
  {theme: 'light', label: 'Light'},
  {theme: 'dark', label: 'Dark'},
] as const;

const ThemePicker = () => {
  const chosen = useStoreSelector(state => state.theme);
  const [chooseTheme] = useChooseThemeMutation();
  return (
    <View
      role="radiogroup"
      aria-label="Theme"
      className="flex-row flex-wrap gap-2 border-b border-line px-4 py-3">
      {THEMES.map(({theme, label}) => (
        <Tappable
          key={theme}
          role="radio"
          aria-checked={theme === chosen}
          className={`grow items-center justify-center rounded-lg px-3 py-2 ${theme === chosen ? 'bg-accent' : 'bg-ground'}`}
          onPress={() => chooseTheme(theme)}>
          <Typography
            variant="label"
            tone={theme === chosen ? 'surface' : 'ink'}>
            {label}
          </Typography>
        </Tappable>
      ))}
    </View>
  );
};

export default ThemePicker;
