import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { lazy, type ReactNode, Suspense, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDateQuestion } from '@/components/clock/DateQuestion';
import { layout } from '@/components/ui/Layout';
import type { Routes } from '@/hooks/navigation';
import { useColors } from '@/hooks/useColors';
import { dismissSheets } from '@/lib/feedback/sheets';
import { readNotified } from '@/lib/services/reads/charges';
import { attempt } from '@/stores/attempt';
import { useOfferedFile } from '@/stores/offeredFile';
import { currentApp, useSession } from '@/stores/session';
import { ChargeListScreen } from './charges/ChargeListScreen';
import { ChargeScreen } from './charges/ChargeScreen';
import { PaymentScreen } from './charges/PaymentScreen';
import { ClientFormScreen } from './clients/ClientFormScreen';
import { ClientScreen } from './clients/ClientScreen';
import { CopiesScreen } from './data/CopiesScreen';
import { FellDueScreen } from './data/FellDueScreen';
import { YourDataScreen } from './data/YourDataScreen';
import { HistoryScreen } from './documents/HistoryScreen';
import { ReceiptScreen } from './documents/ReceiptScreen';
import { ReceiptsScreen } from './documents/ReceiptsScreen';
import { OnboardingScreen } from './onboarding/OnboardingScreen';
import { AccountantScreen } from './reports/AccountantScreen';
import { ReportRowsScreen } from './reports/ReportRowsScreen';
import { inScene } from './Scene';
import { BusinessScreen } from './settings/BusinessScreen';
import { PaywallScreen } from './settings/PaywallScreen';
import { ServiceTypeScreen } from './settings/ServiceTypeScreen';
import { ServiceTypesScreen } from './settings/ServiceTypesScreen';
import { TaxRatesScreen } from './settings/TaxRatesScreen';
import { Tabs } from './tabs/Tabs';

const Stack = createStackNavigator<Routes>();

// Loaded when needed: the readers of spreadsheets would slow every launch.
const ImportScreen = lazy(() => import('./importing/ImportScreen'));
const whenLoaded = ({ children }: { children: ReactNode }) =>
  inScene({ children: <Suspense>{children}</Suspense> });

const byId = ({ params }: { params: { id: string } }) => params.id;

export function Navigator() {
  const colors = useColors();
  const reducedMotion = useReducedMotion();
  const container = useNavigationContainerRef<Routes>();
  const [mounted, setMounted] = useState(false);
  const setUp = useSession((session) => session.profile !== null);
  useDateQuestion();

  useEffect(() => {
    if (!mounted || !setUp) return;
    return currentApp().notifier.onOpen((id, kind) => {
      dismissSheets({ keepTyping: true });
      // Pushed, because a list that is open already has its own chip and search.
      if (id === '')
        return container.dispatch(
          StackActions.push('Charges', { kind: kind === 'overdue' ? kind : 'pending' }),
        );
      void attempt(async (app) => {
        const several = await readNotified(app, id);
        if (several) container.navigate('Client', { id: several.clientId });
        else container.navigate('Charge', { id });
      }, 'read');
    });
  }, [container, mounted, setUp]);

  const hasOfferedFile = useOfferedFile(({ file }) => file !== null);
  useEffect(() => {
    if (mounted && setUp && hasOfferedFile) container.navigate('Import');
  }, [container, mounted, setUp, hasOfferedFile]);

  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setMounted(true)}
    >
      <Stack.Navigator
        screenLayout={inScene}
        screenOptions={{
          headerShown: false,
          cardStyle: layout.fill,
          // In a browser, Scene hides what is covered.
          ...(Platform.OS === 'web' && { detachPreviousScreen: false }),
          ...(reducedMotion && { animation: 'none' }),
        }}
      >
        {setUp ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="ClientForm" getComponent={() => ClientFormScreen} />
            <Stack.Screen name="Client" getComponent={() => ClientScreen} getId={byId} />
            <Stack.Screen name="Charge" getComponent={() => ChargeScreen} getId={byId} />
            <Stack.Screen name="Charges" getComponent={() => ChargeListScreen} />
            <Stack.Screen name="Payment" getComponent={() => PaymentScreen} getId={byId} />
            <Stack.Screen name="Receipt" getComponent={() => ReceiptScreen} />
            <Stack.Screen name="Receipts" getComponent={() => ReceiptsScreen} />
            <Stack.Screen name="History" getComponent={() => HistoryScreen} />
            <Stack.Screen name="ReportRows" getComponent={() => ReportRowsScreen} />
            <Stack.Screen name="Accountant" getComponent={() => AccountantScreen} />
            <Stack.Screen name="Business" getComponent={() => BusinessScreen} />
            <Stack.Screen name="ServiceTypes" getComponent={() => ServiceTypesScreen} />
            <Stack.Screen name="ServiceType" getComponent={() => ServiceTypeScreen} />
            <Stack.Screen name="TaxRates" getComponent={() => TaxRatesScreen} />
            <Stack.Screen name="YourData" getComponent={() => YourDataScreen} />
            <Stack.Screen name="Import" component={ImportScreen} layout={whenLoaded} />
            <Stack.Screen name="Copies" getComponent={() => CopiesScreen} />
            <Stack.Screen name="FellDue" getComponent={() => FellDueScreen} />
            <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
