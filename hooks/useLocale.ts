import { useSession } from '@/stores/session';

export const useLocale = () => useSession((session) => session.locale);

export const useToday = () => useSession((session) => session.today);
