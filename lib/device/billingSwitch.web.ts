export const billingFailure = () =>
  navigator.onLine ? new URLSearchParams(location.search).get('billing') : 'offline';
