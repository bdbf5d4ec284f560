import * as Linking from 'expo-linking';
import { router } from 'expo-router';

import { showErrorToast } from './feedback';

/** Opens the dialler or the mail app. */
export function openContactLink(scheme: 'tel' | 'mailto', address: string): void {
  const target = scheme === 'tel' ? address.replace(/[^\d+]/g, '') : encodeURIComponent(address);
  Linking.openURL(`${scheme}:${target}`).catch(showErrorToast);
}

/** A screen opened by a deep link has no history, so it returns to the home tab. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
