import { router, useNavigation, type Href } from 'expo-router';

export interface ScreenNavigation {
  pushScreen: (href: Href) => void;
  replaceScreen: (href: Href) => void;
  /** Opens the Jokes tab if a deep link left no screen to return to. */
  goBack: () => void;
}

/** Navigates only while the calling screen is focused, so that taps during a transition open nothing more. */
export function useScreenNavigation(): ScreenNavigation {
  const navigation = useNavigation();

  function runIfFocused(navigate: () => void): void {
    if (navigation.isFocused()) navigate();
  }

  return {
    pushScreen: (href) => runIfFocused(() => router.push(href)),
    replaceScreen: (href) => runIfFocused(() => router.replace(href)),
    goBack: () => runIfFocused(() => (router.canGoBack() ? router.back() : router.replace('/'))),
  };
}
