import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ListKind } from '@/lib/rules/chargeLists';
import { canAddClient } from '@/lib/services/premium';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';

export type Routes = {
  Onboarding: undefined;
  Tabs: undefined;
  ClientForm: { id: string | null };
  Client: { id: string };
  Charge: { id: string };
  Charges: { kind: ListKind; serviceTypeId?: string };
  Document: { kind: 'receipt' | 'history'; id: string };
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
          ? navigator.navigate('ClientForm', { id: null })
          : navigator.navigate('Paywall'),
      'read',
    );
}
