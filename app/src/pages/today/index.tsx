import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { space } from '@/styles/tokens';
import { BackupPrompt } from './components/BackupPrompt';
import { DayMeals } from './components/DayMeals';
import { DaySummary } from './components/DaySummary';
import { FastingTile } from './components/FastingTile';
import { Notices } from './components/Notices';
import { TodayHeader } from './components/TodayHeader';
import { WaterTile } from './components/WaterTile';
import { WeekStrip } from './components/WeekStrip';
import { WeightTile } from './components/WeightTile';

export function TodayPage() {
  return (
    <Screen header={<TodayHeader />}>
      <WeekStrip />
      <DaySummary />
      <View style={styles.tiles}>
        <FastingTile />
        <WeightTile />
        <WaterTile />
      </View>
      <Notices />
      <DayMeals />
      <BackupPrompt />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
