import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useServices } from '../platform/services';
import { AboutScreen } from '../screens/AboutScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { FollowedParcelsScreen } from '../screens/FollowedParcelsScreen';
import { IntroScreen } from '../screens/IntroScreen';
import { ListingDetailScreen } from '../screens/ListingDetailScreen';
import { MapScreen } from '../screens/MapScreen';
import { MyRequestsScreen } from '../screens/MyRequestsScreen';
import { PickFromMapScreen } from '../screens/PickFromMapScreen';
import { PreviewScreen } from '../screens/PreviewScreen';
import { PurchaseScreen } from '../screens/PurchaseScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { ReportAuthorScreen } from '../screens/ReportAuthorScreen';
import { RequestFormScreen } from '../screens/RequestFormScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { SceneScreen } from '../screens/SceneScreen';
import { ShareCardScreen } from '../screens/ShareCardScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { UnlockedParcelsScreen } from '../screens/UnlockedParcelsScreen';
import { useStores } from '../stores/storesContext';
import { surfaces } from '../theme/colors';
import { BackgroundEffects } from './BackgroundEffects';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: surfaces.chrome.background },
};

/** The full-screen back swipe of iOS would take the drags that move a map or the 3D view. */
const DRAGGABLE_OPTIONS = { fullScreenGestureEnabled: false };

export function RootNavigator() {
  const { layoutDirection } = useServices();
  const { settings } = useStores();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      direction={layoutDirection.isRightToLeft ? 'rtl' : 'ltr'}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator
          initialRouteName={settings.getState().introSeen ? 'Tabs' : 'Intro'}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Intro" component={IntroScreen} />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen name="Preview" component={PreviewScreen} />
          <Stack.Screen name="Purchase" component={PurchaseScreen} />
          <Stack.Screen name="Map" component={MapScreen} options={DRAGGABLE_OPTIONS} />
          <Stack.Screen
            name="PickFromMap"
            component={PickFromMapScreen}
            options={DRAGGABLE_OPTIONS}
          />
          <Stack.Screen name="Scene" component={SceneScreen} options={DRAGGABLE_OPTIONS} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="ShareCard" component={ShareCardScreen} />
          <Stack.Screen name="ReportAuthor" component={ReportAuthorScreen} />
          <Stack.Screen name="UnlockedParcels" component={UnlockedParcelsScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
          <Stack.Screen name="RequestForm" component={RequestFormScreen} />
          <Stack.Screen name="MyRequests" component={MyRequestsScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="FollowedParcels" component={FollowedParcelsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
        {isReady && <BackgroundEffects />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
