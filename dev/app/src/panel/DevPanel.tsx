import { ScrollView, StyleSheet } from 'react-native';
import { LoginsSection } from '../accounts/LoginsSection';
import { MailboxSection } from '../accounts/MailboxSection';
import { BarcodesSection } from '../barcodes/BarcodesSection';
import { StoreSection } from '../billing/StoreSection';
import { CheckInSection } from '../checkIn/CheckInSection';
import { ClockSection } from '../clock/ClockSection';
import { CoachSection } from '../coach/CoachSection';
import { DiarySection } from '../diary/DiarySection';
import { FastingSection } from '../fasting/FastingSection';
import { HealthSection } from '../health/HealthSection';
import { ImportsSection } from '../imports/ImportsSection';
import { NetworkSection } from '../network/NetworkSection';
import { PlatesSection } from '../plates/PlatesSection';
import { NotificationsSection } from '../push/NotificationsSection';
import { RegionSection } from '../region/RegionSection';
import { SamplesSection } from '../samples/SamplesSection';
import { SupportSection } from '../support/SupportSection';
import { Note, panelColors } from './parts';

export function DevPanel() {
  return (
    <ScrollView
      role="complementary"
      aria-label="Dev panel"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <Note>Mesura dev panel. Nothing here is in the app that ships.</Note>
      <SamplesSection />
      <LoginsSection />
      <MailboxSection />
      <ClockSection />
      <RegionSection />
      <NetworkSection />
      <PlatesSection />
      <BarcodesSection />
      <DiarySection />
      <FastingSection />
      <CheckInSection />
      <CoachSection />
      <StoreSection />
      <SupportSection />
      <NotificationsSection />
      <HealthSection />
      <ImportsSection />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: panelColors.page },
  content: { padding: 12, gap: 10 },
});
