import * as Haptics from 'expo-haptics';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

export interface NoticeProps {
  onUndo?: () => void;
  action?: NoticeAction;
}

export const useFooterHeight = create<number>(() => 0);

const buzz = (type: Haptics.NotificationFeedbackType) =>
  void Haptics.notificationAsync(type).catch(() => undefined);

export const notices = {
  done(text: string, onUndo?: () => void, action?: NoticeAction) {
    buzz(Haptics.NotificationFeedbackType.Success);
    Toast.show({
      type: 'success',
      text1: text,
      props: { onUndo, action } satisfies NoticeProps,
      visibilityTime: onUndo ? 8000 : 3000,
    });
  },
  problem(text: string) {
    // On Android the keyboard would cover the toast.
    Keyboard.dismiss();
    buzz(Haptics.NotificationFeedbackType.Error);
    Toast.show({ type: 'error', text1: text, props: {}, visibilityTime: 8000 });
  },
  hide: () => Toast.hide(),
};
