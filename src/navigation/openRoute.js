const TAB_NAMES = ['Home', 'Squad', 'Training', 'Market', 'Matches'];

/** Opens any route from anywhere. A tab is reached by closing the screens that cover it. */
export function openRoute(navigation, name, params) {
  if (TAB_NAMES.includes(name))
    navigation.navigate('Tabs', { screen: name, params }, { pop: true });
  else navigation.navigate(name, params);
}
