import { Linking } from 'react-native';
import type { Links } from '..';

/** The Share Extension opens this link to bring the app to the foreground. */
export function isShareLink(url: string): boolean {
  return /^mandali:\/\/dataUrl=/i.test(url);
}

export const links: Links = {
  openUrl: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),

  openSettings: () => Linking.openSettings(),

  subscribe(listener) {
    let isSubscribed = true;
    function reportLink(url: string | null | undefined): void {
      if (isSubscribed && url?.startsWith('mandali://') && !isShareLink(url)) {
        listener(url);
      }
    }
    void Linking.getInitialURL().then(reportLink);
    const subscription = Linking.addEventListener('url', ({ url }) => reportLink(url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
