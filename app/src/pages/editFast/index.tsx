import { alignEndWithStart, goalAt, isLikelyForgotten } from '@mesura/core/fasting/fast';
import { findPlanByHours } from '@mesura/core/fasting/plan';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { EditorButtons } from '@/components/EditorButtons';
import { FieldError } from '@/components/FieldError';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { FastingHoursField } from '@/features/fasting/components/FastingHoursField';
import type { PageProps } from '@/navigation/params';
import { useRuntime, useTimeZone } from '@/runtime/context';
import { DraftSummary } from './components/DraftSummary';
import { InstantField } from './components/InstantField';
import { useFastEditor } from './hooks/useFastEditor';

export function EditFastPage({ navigation, route }: PageProps<'EditFast'>) {
  const { t } = useTranslation('fasting');
  const { clock } = useRuntime();
  const { draft, problem, canBeActive, updateDraft, setIsActive, saveFast, deleteFast } =
    useFastEditor(route.params?.fast);
  const { id, startAt, endAt } = draft;
  const currentZone = useTimeZone();
  // History shows an ended fast in the zone where it ended.
  const endedZone = route.params?.fast.endAt ? draft.timeZone : undefined;
  const timeZone = endedZone ?? currentZone;

  const footer = (
    <>
      <FieldError message={problem && t(`problems.${problem}`)} align="center" />
      <EditorButtons
        deleteLabel={t('editor.delete')}
        onSave={saveFast}
        onDelete={id ? () => deleteFast(id) : undefined}
      />
    </>
  );

  return (
    <Sheet
      title={t(id ? 'editor.editTitle' : 'editor.addTitle')}
      footer={footer}
      onClose={navigation.goBack}
    >
      <DraftSummary draft={draft} />
      {isLikelyForgotten(draft, clock.now()) && (
        <Banner
          message={t('editor.forgotten')}
          action={{
            label: t('editor.endAtGoal'),
            onPress: () => updateDraft({ endAt: goalAt(draft) }),
          }}
        />
      )}
      <InstantField
        boundary="start"
        value={startAt}
        timeZone={timeZone}
        onChange={(pickedAt) => updateDraft({ startAt: pickedAt })}
      />
      {endAt !== null && (
        <InstantField
          boundary="end"
          value={endAt}
          timeZone={timeZone}
          onChange={(pickedAt) =>
            updateDraft({ endAt: alignEndWithStart(pickedAt, startAt, clock.now()) })
          }
        />
      )}
      <FastingHoursField
        hours={draft.targetHours}
        onChange={(hours) => updateDraft(findPlanByHours(hours))}
      />
      {canBeActive && (
        <ListRow
          title={t('editor.stillFasting')}
          toggle={{
            value: endAt === null,
            onChange: setIsActive,
          }}
        />
      )}
    </Sheet>
  );
}
