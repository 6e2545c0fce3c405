import { usePreventRemove } from '@react-navigation/native';
import { confirm } from '@/lib/feedback/sheets';
import { useNavigator } from './navigation';
import { useLocale } from './useLocale';

// Shared, because every field of a screen hears the same Back, and one question is enough.
let isAsking = false;

/** While `question` is given, leaving the screen asks it first. `onLeave` runs after a yes. */
export function useLeaveQuestion(
  question: { title: string; message?: string } | false,
  onLeave?: () => Promise<unknown>,
) {
  const { t } = useLocale();
  const navigator = useNavigator();
  usePreventRemove(question !== false, async ({ data: { action } }) => {
    if (isAsking || !question) return;
    isAsking = true;
    const leaves = await confirm({ ...question, label: t('form.discard'), destructive: true });
    isAsking = false;
    if (!leaves) return;
    await onLeave?.();
    navigator.dispatch(action);
  });
}
