export const billingFailure = (): string | null | undefined => process.env.EXPO_PUBLIC_BILLING;
