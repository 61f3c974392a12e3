// What surrounds the app: the operating system here, the browser's page in the web twin.
import type { Language } from '@stewardry/contract';
import { I18nManager, type ViewProps } from 'react-native';

/**
 * Libraries that ask `I18nManager` follow from the next start, and the app's own views at once.
 * System dialogs keep the phone's language.
 */
export function announceLanguage(language: Language): void {
  I18nManager.allowRTL(language === 'ar');
  I18nManager.forceRTL(language === 'ar');
}

export function directionProps(direction: 'ltr' | 'rtl'): ViewProps {
  return { style: { direction } };
}

/** Phones mirror `left` and `right` themselves in a right-to-left layout. */
export function textEdge(edge: 'start' | 'end', _rightToLeft: boolean): 'left' | 'right' {
  return edge === 'start' ? 'left' : 'right';
}

export function usePageTitle(_title: string | undefined): void {}

export function useWarningOnClose(_unsaved: boolean): void {}

export function useFocusReturn(): void {}
