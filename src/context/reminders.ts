import { loadRemindersOverview, type RemindersOverview } from '../services/remindersOverview';
import { useRecords } from './queries';

export function useRemindersOverview(): RemindersOverview | undefined {
  return useRecords(['reminders'], loadRemindersOverview).data;
}
