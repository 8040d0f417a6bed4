import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { colors, fonts, spacing } from '../theme';

export function TabBar({ state, descriptors, navigation, insets }) {
  const { t } = useTranslation();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            testID={`tab-${route.name}`}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon icon={descriptors[route.key].options.tabIcon} tone={tone} />
            <Text
              variant="small"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {t(`common.tabs.${route.name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: 10 },
  label: { fontFamily: fonts.medium },
});
