import { Columns, Screen, Section } from '@/components';
import { AccountSection } from '@/features/account/settings/AccountSection';
import { AboutSection } from './AboutSection';
import { CountingSection } from './CountingSection';
import { PreferenceCard } from './PreferenceCard';

export function SettingsScreen() {
  return (
    <Screen header={{ title: 'Settings' }} isWide>
      <Columns
        first={
          <>
            <Section title="Look and feel">
              <PreferenceCard />
            </Section>
            <CountingSection />
          </>
        }
        second={
          <>
            <AccountSection />
            <AboutSection />
          </>
        }
      />
    </Screen>
  );
}
