import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {screen} from '@testing-library/react-native';
import {renderWithStore} from '../../../test/renderWithStore';
import {openTestDatabase} from '../../../test/testDatabase';
import Icon from '../../components/Icon';
import {createNotebook} from '../../services/notebooks/NotebookService';
import {PALETTES} from '../../theme/palettes';
import NotebookScreen from './NotebookScreen';

const Stack = createNativeStackNavigator();
jest.useFakeTimers();

test.each(['teal', 'rose'])(
  "a %s notebook's header shows its colour",
  async color => {
    const database = await openTestDatabase();
    const notebookId = await createNotebook(database.context, {
      name: 'Notes',
      color,
    });
    await renderWithStore(
      <NavigationContainer>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen
            name="Notebook"
            component={NotebookScreen}
            initialParams={{notebookId}}
          />
        </Stack.Navigator>
      </NavigationContainer>,
      database,
    );
    await screen.findByRole('heading', {name: 'Notes'});

    const {ink, tint} = PALETTES.light.swatches[color];
    const mark = screen
      .UNSAFE_getAllByType(Icon)
      .find(({props}) => props.name === 'notebook-outline');
    expect(mark.props.color).toBe(ink);
    expect(mark.parent).toHaveStyle({backgroundColor: tint});
  },
);
