import { type NavigationProp, type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ListKind } from '@/lib/rules/chargeLists';
import type { DayRange } from '@/lib/rules/days';
import type { Period } from '@/lib/rules/periods';
import type { Subject } from '@/lib/rules/reports';
import type { HistoryOptions } from '@/lib/services/documents';
import type { FormTarget } from '@/lib/services/drafts';
import { canAddClient } from '@/lib/services/premium';
import type { ClientView } from '@/lib/services/reads/clients';
import type { ReceiptOf } from '@/lib/services/receipts';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';

export type TabRoutes = {
  dashboard: undefined;
  /** A new `searchAt` puts the cursor in the search field. */
  clients: { searchAt: number } | undefined;
  reports: undefined;
  settings: undefined;
};

export type Routes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Import: undefined;
  ClientForm: FormTarget;
  Client: { id: string; view?: ClientView };
  Charge: { id: string };
  Charges: { kind: ListKind; serviceTypeId?: string };
  Payment: { id: string };
  Receipt: ReceiptOf;
  Receipts: undefined;
  History: { clientId: string; options: HistoryOptions };
  ReportRows: { title: string; range: DayRange; subject: Subject };
  Accountant: { period: Period };
  Business: undefined;
  ServiceTypes: undefined;
  ServiceType: { id: string };
  TaxRates: undefined;
  YourData: undefined;
  Copies: undefined;
  FellDue: undefined;
  Paywall: undefined;
};

export type ScreenProps<Route extends keyof Routes> = StackScreenProps<Routes, Route>;

export const useNavigator = () => useNavigation<NavigationProp<Routes>>();

/** Gives a function that runs a premium step, or opens the Paywall in its place. */
export function usePremiumGate() {
  const navigator = useNavigator();
  return (step: () => unknown) => (useSession.getState().premium ? step() : navigator.navigate('Paywall'));
}

export function useAddClient() {
  const navigator = useNavigator();
  return () =>
    attempt(
      async (app) =>
        (await canAddClient(app))
          ? navigator.navigate('ClientForm', { clientId: null })
          : navigator.navigate('Paywall'),
      'read',
    );
}
