import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePhone } from './usePhone';

/** Has the screen reader say `text` when its screen is in view, and again whenever it changes. */
export const useAnnouncement = (text: string | null | undefined): void => {
  const { notices } = usePhone().device;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (text && isFocused) notices.announce(text);
  }, [isFocused, notices, text]);
};
