import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { deferred } from '../../src/components/deferred';
import { OverlayHost } from '../../src/components/overlays/OverlayHost';
import { dropSheet } from '../../src/components/overlays/overlays';
import { useToastLifecycle } from '../../src/components/overlays/useToastLifecycle';
import type { Routes } from '../../src/store/routes';
import { useTheme } from '../../src/theme/theme';
import { DetailScreen } from '../screens/DetailScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { Tabs } from './Tabs';

const ViewerScreen = deferred(async () => (await import('../screens/ViewerScreen')).ViewerScreen);
const ImportArchiveScreen = deferred(
  async () => (await import('../screens/ImportArchiveScreen')).ImportArchiveScreen,
);
const ImportCsvScreen = deferred(
  async () => (await import('../screens/ImportCsvScreen')).ImportCsvScreen,
);
const MoneyScreen = deferred(async () => (await import('../screens/MoneyScreen')).MoneyScreen);
const MoneyItemsScreen = deferred(
  async () => (await import('../screens/MoneyItemsScreen')).MoneyItemsScreen,
);

const Stack = createNativeStackNavigator<Routes>();

// These screens look modal but are pushed. Before it presents a native modal, react-native-screens
// dismisses any open picker, whose promise then never settles. It would also show a screen above a
// native modal as a page sheet, for which the safe area and keyboard offsets are wrong.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  gestureEnabled: false,
} as const;

const ROUTES_WITHOUT_BOTTOM_BAR: (keyof Routes)[] = ['Detail', 'Money', 'MoneyItems'];

function renderScreenLayout({
  route,
  children,
}: {
  route: { name: keyof Routes };
  children: ReactNode;
}) {
  const hasBottomBar = !ROUTES_WITHOUT_BOTTOM_BAR.includes(route.name);
  return <OverlayHost hasBottomBar={hasBottomBar}>{children}</OverlayHost>;
}

export function RootStack() {
  useToastLifecycle();
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.ground } };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={dropSheet}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="Viewer" component={ViewerScreen} options={MODAL_OPTIONS} />
        <Stack.Screen
          name="ImportArchive"
          component={ImportArchiveScreen}
          options={MODAL_OPTIONS}
        />
        <Stack.Screen name="ImportCsv" component={ImportCsvScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="Money" component={MoneyScreen} />
        <Stack.Screen name="MoneyItems" component={MoneyItemsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
