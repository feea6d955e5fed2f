import type { QuietHours } from '@mesura/core/reminders/quietHours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { TimeField } from '@/components/TimeField';
import { showToast } from '@/components/Toast';
import { logError } from '@/errors/logError';
import { useRemindersState } from '@/features/reminders/hooks';
import { useRuntime } from '@/runtime/context';
import { makeStyles } from '@/styles/theme';
import { space } from '@/styles/tokens';

export function QuietHoursForm() {
  const { t } = useTranslation(['reminders', 'common']);
  const styles = useStyles();
  const { reminders } = useRuntime();
  // Updated optimistically, because a controlled picker resets while the save is in progress.
  const [values, setValues] = useState(useRemindersState().quietHours);

  async function saveChanges(changes: Partial<QuietHours>) {
    setValues((previous) => ({ ...previous, ...changes }));
    try {
      await reminders.saveQuietHours(changes);
    } catch (error) {
      logError('reminders.saveQuietHours', error);
      setValues(reminders.store.getState().quietHours);
      showToast(t('common:saveFailed'));
    }
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('quietHours.toggle')}
          toggle={{ value: values.enabled, onChange: (enabled) => saveChanges({ enabled }) }}
        />
        {values.enabled && (
          <>
            <View style={styles.row}>
              <TimeField
                label={t('quietHours.from')}
                value={values.startTime}
                onChange={(startTime) => saveChanges({ startTime })}
              />
            </View>
            <View style={styles.row}>
              <TimeField
                label={t('quietHours.until')}
                value={values.endTime}
                onChange={(endTime) => saveChanges({ endTime })}
              />
            </View>
          </>
        )}
      </ListGroup>
      {values.enabled && values.startTime === values.endTime && (
        <Banner message={t('quietHours.equalTimes')} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.line },
}));
