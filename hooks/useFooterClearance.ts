import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useFooterHeight } from '@/lib/feedback/notices';

/** Tells the toast how tall the footer of the screen in view is, so that it never covers a button. */
export function useFooterClearance(clearance: number | 'measure', tabBar: number) {
  const navigation = useContext(NavigationContext);
  const [height, setHeight] = useState(0);
  const taken = tabBar + (clearance === 'measure' ? height : clearance);
  useEffect(() => {
    const publish = () => useFooterHeight.setState(taken, true);
    if (navigation?.isFocused() !== false) publish();
    return navigation?.addListener('focus', publish);
  }, [navigation, taken]);
  return (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height);
}
