import { useEffect } from 'react';
import { usePhone } from './usePhone';

/** Has the screen reader say `text`, and again whenever it changes. */
export const useAnnouncement = (text: string | null | undefined): void => {
  const { notices } = usePhone().device;
  useEffect(() => {
    if (text) notices.announce(text);
  }, [notices, text]);
};
