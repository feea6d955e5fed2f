import { getReminder, type Habit } from '@mesura/core/reminders/reminder';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import Weight from 'lucide-react-native/icons/weight';
import { useTranslation } from 'react-i18next';
import { slotIcons } from '@/features/diary/slotIcons';
import { ReminderRow } from '@/features/reminders/components/ReminderRow';
import { useRemindersState } from '@/features/reminders/hooks';
import { useLanguage } from '@/hooks/useLanguage';
import type { Tone } from '@/styles/theme';

const HABIT_ICONS: Record<Habit, { icon: LucideIcon; tone: Tone }> = {
  breakfast: { icon: slotIcons.breakfast, tone: 'fat' },
  lunch: { icon: slotIcons.lunch, tone: 'carbs' },
  dinner: { icon: slotIcons.dinner, tone: 'protein' },
  snack: { icon: slotIcons.snack, tone: 'green' },
  weigh_in: { icon: Weight, tone: 'protein' },
  fast_start: { icon: Timer, tone: 'green' },
  fast_end: { icon: Flag, tone: 'green' },
};

export function HabitRow({ habit }: { habit: Habit }) {
  const { t } = useTranslation('reminders');
  const reminder = getReminder(habit, useRemindersState().reminders, useLanguage());
  return <ReminderRow reminder={reminder} title={t(`habits.${habit}`)} {...HABIT_ICONS[habit]} />;
}
