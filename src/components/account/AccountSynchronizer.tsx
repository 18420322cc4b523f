import { useEffect } from 'react';

import { useSessionRevocation } from '../../hooks/useAuth';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { useUpdateLanguageMutation, useUserQuery } from '../../hooks/useUser';
import { useI18n } from '../../i18n';

/** Receives live updates, revokes signed-out sessions, and keeps the language of the user's mail equal to the app's. */
export function AccountSynchronizer(): null {
  const { language } = useI18n();
  const mailLanguage = useUserQuery().data?.language;
  const isOnline = useIsOnline();
  const { mutate: updateLanguage } = useUpdateLanguageMutation();

  useLiveUpdates();
  useSessionRevocation();
  useEffect(() => {
    if (isOnline && mailLanguage && mailLanguage !== language) {
      updateLanguage(language);
    }
  }, [isOnline, language, mailLanguage, updateLanguage]);

  return null;
}
