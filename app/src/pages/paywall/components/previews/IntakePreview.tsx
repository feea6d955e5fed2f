import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useTodayIntake } from '../../hooks/useTodayIntake';
import { Preview } from './Preview';

interface IntakePreviewProps {
  title: string;
  message: string;
  lockedText: string;
  children: ReactNode;
}

/** A Preview whose figures are today's calories and protein. */
export function IntakePreview(props: IntakePreviewProps) {
  const { t } = useTranslation(['paywall', 'common']);
  const format = useFormat();
  const { eatenKcal, eatenProteinG, isExample, isPending } = useTodayIntake();
  return (
    <Preview
      {...props}
      leadingStat={{ label: t('eatenToday'), value: format.kcal(eatenKcal) }}
      trailingStat={{ label: t('common:macros.proteinG'), value: format.grams(eatenProteinG, 0) }}
      isExample={isExample}
      isPending={isPending}
    />
  );
}
