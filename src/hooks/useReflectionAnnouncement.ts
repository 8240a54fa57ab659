import { useTranslation } from 'react-i18next';

import { recordStreakMilestones } from '@/services/milestones';
import { getToday } from '@/services/Services';
import { getJournalStatistics } from '@/services/statistics';

import { useMilestoneAnnouncement } from './useMilestoneAnnouncement';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that confirms a saved reflection, with the streak or milestone that a new one brings. */
export function useReflectionAnnouncement(): (isNew: boolean) => Promise<void> {
  const services = useServices();
  const announceMilestones = useMilestoneAnnouncement();
  const showToast = useToast();
  const { t } = useTranslation();

  async function announceStreak(): Promise<boolean> {
    const milestoneIds = await recordStreakMilestones(services);
    if (milestoneIds.length > 0) {
      announceMilestones(milestoneIds);
      return true;
    }
    const { currentStreak: count } = await getJournalStatistics(services, getToday(services));
    if (count > 0)
      showToast({ message: t('journal.reflect.savedWithStreak', { count }), icon: 'zap', tone: 'accent' });
    return count > 0;
  }

  return async (isNew) => {
    // The reflection is committed, and the next one records a missed milestone, so a failure here is only logged.
    const isAnnounced = isNew && (await announceStreak().catch(console.warn));
    if (!isAnnounced) showToast({ message: t('journal.reflect.saved') });
  };
}
