import { BottomTabBar, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { router, Tabs } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayer } from '@/components/player/MiniPlayer';
import { HEADER_OPTIONS } from '@/components/shell/header-options';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/hooks/use-theme';
import { useStartStore } from '@/runtime/start';

function tabOptions(title: string, activeIcon: IconName, icon: IconName) {
    return {
        title,
        tabBarAccessibilityLabel: title,
        tabBarIcon: ({ focused }: { focused: boolean }) => (
            <Icon name={focused ? activeIcon : icon} size={23} color={focused ? 'tab-active' : 'muted'} />
        ),
    };
}

function TabBar(props: BottomTabBarProps) {
    // Asking whether a story is loaded makes the whole player, which the first screen can do without.
    const isDrawn = useStartStore((start) => start.isDrawn);
    return (
        <View>
            {isDrawn && <MiniPlayer />}
            <BottomTabBar {...props} />
        </View>
    );
}

function SearchAction() {
    return (
        <View className="pr-2">
            <IconButton icon="search" label="Search the library" onPress={() => router.navigate('/search')} />
        </View>
    );
}

export default function TabLayout() {
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    return (
        <Tabs
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{
                ...HEADER_OPTIONS,
                tabBarActiveTintColor: colors['tab-active'],
                tabBarInactiveTintColor: colors.muted,
                tabBarLabelPosition: 'below-icon',
                tabBarLabelStyle: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '600' },
                tabBarStyle: { height: 42 + 16 * fontScale + insets.bottom, paddingTop: 2 },
            }}
        >
            <Tabs.Screen
                name="index"
                options={{
                    ...tabOptions('Library', 'library', 'library-outline'),
                    headerRight: () => <SearchAction />,
                }}
            />
            <Tabs.Screen name="search" options={tabOptions('Search', 'search', 'search-outline')} />
            <Tabs.Screen name="settings" options={tabOptions('Settings', 'settings', 'settings-outline')} />
        </Tabs>
    );
}
