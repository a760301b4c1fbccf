import { CommonActions, useNavigation } from '@react-navigation/native';

/** Returns a function that replaces every screen above the tabs with one, at the end of a flow. */
export function useReplaceStack(): (routeName: keyof ReactNavigation.RootParamList) => void {
  const navigation = useNavigation();
  return (name) =>
    navigation.dispatch((state) =>
      CommonActions.reset({ ...state, index: 1, routes: [...state.routes.slice(0, 1), { name }] }),
    );
}
