import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { MilestoneId } from '@/domain/records';

import { useToast } from './useToast';

/** Returns a function that celebrates the greatest of the milestones that the reader has just reached. */
export function useMilestoneAnnouncement(): (milestoneIds: readonly MilestoneId[]) => void {
  const navigation = useNavigation();
  const showToast = useToast();
  const { t } = useTranslation();
  return useCallback(
    (milestoneIds) => {
      const milestoneId = milestoneIds.at(-1);
      if (milestoneId === 'streak_100') navigation.navigate('Celebration');
      else if (milestoneId) showToast({ message: t(`app.milestoneReached.${milestoneId}`), icon: 'award' });
    },
    [navigation, showToast, t],
  );
}
