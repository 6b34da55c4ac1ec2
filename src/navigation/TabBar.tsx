import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Platform, View} from 'react-native';
import Icon from '../components/Icon';
import type {IconName} from '../components/Icon';
import Tappable from '../components/Tappable';
import Typography from '../components/Typography';
import type {TabRoutes} from './routes';

const ICONS: Record<keyof TabRoutes, [idle: IconName, selected: IconName]> = {
  Boards: ['view-column-outline', 'view-column'],
  Lists: ['checkbox-marked-circle-outline', 'checkbox-marked-circle'],
  Notebooks: ['notebook-outline', 'notebook'],
  Focus: ['timer-outline', 'timer'],
  Settings: ['cog-outline', 'cog'],
};

/** The library's own bar gives no pressed feedback on iOS and clips large text. */
const TabBar = ({state, navigation, insets}: BottomTabBarProps) => (
  <View
    role="tablist"
    className="flex-row border-t border-line bg-surface"
    style={{paddingBottom: insets.bottom}}>
    {state.routes.map(({key, name}, index) => {
      const isSelected = index === state.index;
      const tone = isSelected ? 'accent' : 'softInk';
      return (
        <Tappable
          key={key}
          // VoiceOver has no trait for a tab.
          role={Platform.OS === 'ios' ? 'button' : 'tab'}
          aria-label={name}
          aria-selected={isSelected}
          className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
          onPress={() => navigation.navigate(name)}>
          <Icon
            name={ICONS[name as keyof TabRoutes][isSelected ? 1 : 0]}
            tone={tone}
          />
          <Typography variant="tab" tone={tone} numberOfLines={1}>
            {name}
          </Typography>
        </Tappable>
      );
    })}
  </View>
);

export default TabBar;
