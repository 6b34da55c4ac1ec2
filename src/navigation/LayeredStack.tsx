import {
  StackRouter,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import type {
  ParamListBase,
  StackActionHelpers,
  StackNavigationState,
  StackRouterOptions,
  TypedNavigator,
} from '@react-navigation/native';
import {NativeStackView} from '@react-navigation/native-stack';
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
  NativeStackTypeBag,
} from '@react-navigation/native-stack';
import EditorLayer from '../components/editor/EditorLayer';
import {isEditorRoute} from './routes';
import type {StackRoutes} from './routes';

/**
 * A native stack whose editor routes are drawn in a layer over it, around the
 * app's one web view. They are ordinary routes in every other way.
 *
 * A native screen can't hold a web view that is ready before the tap. A popped
 * screen is destroyed, and a preloaded one is not in the window, where iOS
 * must have it before react-native-webview starts loading.
 */
const LayeredStack = (props: NativeStackNavigatorProps) => {
  const {state, describe, descriptors, navigation, render} =
    useNavigationBuilder<
      StackNavigationState<ParamListBase>,
      StackRouterOptions,
      StackActionHelpers<ParamListBase>,
      NativeStackNavigationOptions,
      NativeStackNavigationEventMap
    >(StackRouter, props);

  const routes = state.routes.filter(route => !isEditorRoute(route));
  const layered = isEditorRoute(state.routes[state.index])
    ? state.routes.filter(isEditorRoute)
    : [];

  return render(
    <EditorLayer
      screens={layered.map(({key}) => descriptors[key])}
      onSwipeBack={navigation.goBack}>
      <NativeStackView
        state={{...state, routes, index: routes.length - 1}}
        navigation={navigation}
        descriptors={descriptors}
        describe={describe}
      />
    </EditorLayer>,
  );
};

export const Stack: TypedNavigator<NativeStackTypeBag<StackRoutes, undefined>> =
  createNavigatorFactory(LayeredStack)();
