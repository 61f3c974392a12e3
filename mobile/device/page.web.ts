import { useIsFocused } from '@react-navigation/native';
import type { Language } from '@stewardry/contract';
import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';

export function announceLanguage(language: Language): void {
  document.documentElement.lang = language;
  document.documentElement.dir = language === 'ar' ? 'rtl' : 'ltr';
}

export function directionProps(dir: 'ltr' | 'rtl'): ViewProps {
  return { dir } as ViewProps;
}

export function textEdge(edge: 'start' | 'end', rightToLeft: boolean): 'left' | 'right' {
  return (edge === 'start') === rightToLeft ? 'right' : 'left';
}

export function usePageTitle(title: string | undefined): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && title) document.title = `${title} · Stewardry`;
  }, [focused, title]);
}

export function useWarningOnClose(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return;
    const warn = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', warn);
    return () => removeEventListener('beforeunload', warn);
  }, [unsaved]);
}

/** Noted while rendering: by the time a dialog's effects run, its `autoFocus` has moved the focus. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      const isLost = document.activeElement === document.body;
      if (isLost && opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );
}
