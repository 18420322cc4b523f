import { useFocusEffect } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useState } from 'react';

import type { Order } from '../../hooks/useOrders';
import { readStoredJson, writeStoredJson } from '../../utils/storage';
import { createUserStorageKey } from '../../utils/userStorage';

type CelebratedStatus = 'confirmed' | 'delivered';

/** Returns the status during the first visit after a paid deposit or a delivery, and otherwise `null`. */
export function useCelebration({ id, status }: Order): CelebratedStatus | null {
  const [celebratedStatus, setCelebratedStatus] =
    useState<CelebratedStatus | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (status !== 'confirmed' && status !== 'delivered') {
        return;
      }
      const storageKey = createUserStorageKey('celebratedStatus', id);
      void readStoredJson(storageKey).then(async storedStatus => {
        if (storedStatus !== status) {
          setCelebratedStatus(status);
          void notificationAsync(NotificationFeedbackType.Success);
          await writeStoredJson(storageKey, status);
        }
      });
    }, [id, status]),
  );

  return celebratedStatus === status ? celebratedStatus : null;
}
