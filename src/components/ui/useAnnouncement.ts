import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

type Message = string | false | null | undefined;

function useAnnouncer(message: Message, initialMessage: Message): void {
  // Undefined in a sheet or a toast, which are always on top.
  const navigation = useContext(NavigationContext);
  const previousMessage = useRef(initialMessage);

  useEffect(() => {
    const isNew = message !== previousMessage.current;
    previousMessage.current = message;
    if (message && isNew && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}

/**
 * Makes screen readers speak `message` on mounting and whenever it changes, unless
 * another screen covers this one. `aria-live` and `role="alert"` are silent on iOS.
 */
export function useAnnouncement(message: Message): void {
  useAnnouncer(message, null);
}

/** Like `useAnnouncement`, but silent on mounting: for a price or a status that is always shown. */
export function useChangeAnnouncement(message: Message): void {
  useAnnouncer(message, message);
}
