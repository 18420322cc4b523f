import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge, Icon, PressableScale, Text } from '../components/ui';
import { useI18n } from '../i18n';
import { createThemedStyles, radii, spacing } from '../theme';
import { tabs } from './tabDefinitions';
import type { Tab } from './tabDefinitions';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  function selectTab(routeKey: string, routeName: string): void {
    // `useScrollToTop` listens to this event.
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {tabs.map((tab, index) => (
        <TabItem
          key={tab.name}
          tab={tab}
          isSelected={state.index === index}
          onPress={() => selectTab(state.routes[index]!.key, tab.name)}
        />
      ))}
    </View>
  );
}

interface TabItemProps {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}

function TabItem({ tab, isSelected, onPress }: TabItemProps): ReactNode {
  const { t, language } = useI18n();
  const styles = useStyles();
  const badgeCount = tab.useBadgeCount?.() ?? 0;
  const label = t(`common.tabs.${tab.name}`);
  const color = isSelected ? 'primaryText' : 'textSecondary';

  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? t('common.tabWithBadge', { label, badgeCount }) : label
      }
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
        <Icon
          name={isSelected ? tab.activeIcon : tab.icon}
          size={22}
          color={color}
        />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={language === 'ja' && styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xxs,

    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 16px ${colors.shadow}`,
  },
  item: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 2 },
  // Fits the longest Japanese label on a 320-point screen.
  label: { letterSpacing: -1 },
  iconPill: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  selectedIconPill: { backgroundColor: colors.primarySurface },
  badge: { position: 'absolute', top: -2, right: 2 },
}));
