import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { withOverlays } from '../components/Overlay.js';
import { color } from '../constants/theme.js';
import { useDevice } from '../lib/device.js';
import { SessionContext } from '../queries/session.js';
import JoinScreen from '../screens/entrance/JoinScreen.js';
import ResetPasswordScreen from '../screens/entrance/ResetPasswordScreen.js';
import SignInScreen from '../screens/entrance/SignInScreen.js';
import SignUpScreen from '../screens/entrance/SignUpScreen.js';
import { offered, SCREENS } from './areas.js';
import { OfferedContext } from './offered.js';
import TabNavigator from './TabNavigator.js';
import { withoutRepeats } from './withoutRepeats.js';

const Stack = createNativeStackNavigator();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: color.page, primary: color.selected } };
const OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { enabled: false };

const SIGNED_OUT = { SignIn: SignInScreen, SignUp: SignUpScreen, ResetPassword: ResetPasswordScreen };
const WITHOUT_AGENCY = { Join: JoinScreen };
const AT_WORK = { Tabs: TabNavigator, ...SCREENS };

function Screens({ screens }) {
  return (
    <NavigationContainer theme={THEME} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={OPTIONS} screenLayout={withOverlays} UNSTABLE_router={withoutRepeats}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Keeps the member's role and agency current. With no signal, the saved ones serve. */
function useFreshMe(session, token) {
  const { network, crashes } = useDevice();
  useEffect(() => {
    if (!token) return undefined;
    const reload = () => session.reload().catch((error) => error.status === undefined && crashes.report(error));
    reload();
    return network.watch(reload);
  }, [session, token, network, crashes]);
}

export default function RootNavigator({ session }) {
  const state = useSyncExternalStore(session.subscribe, session.state);
  const value = useMemo(() => ({ ...state, session }), [state, session]);
  const { me, token, workspace } = state;
  useFreshMe(session, token);

  return (
    <SessionContext value={value}>
      <StatusBar style={workspace ? 'dark' : 'light'} />
      {workspace ? (
        <QueryClientProvider key={token} client={workspace.queryClient}>
          <OfferedContext value={offered}>
            <Screens screens={AT_WORK} />
          </OfferedContext>
        </QueryClientProvider>
      ) : (
        <Screens screens={me ? WITHOUT_AGENCY : SIGNED_OUT} />
      )}
    </SessionContext>
  );
}
