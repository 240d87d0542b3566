import Constants from 'expo-constants';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { Button, ListGroup, ListRow, Section, Sheet, Text } from '@/components';
import { PROFESSIONAL_USE_DISCLAIMER } from '@/features/onboarding/disclaimer';

export function AboutSection() {
  const [isDisclaimerVisible, setDisclaimerVisible] = useState(false);
  const hideDisclaimer = () => setDisclaimerVisible(false);
  return (
    <Section title="About">
      <ListGroup>
        <ListRow
          title="Professional use"
          icon={Stethoscope}
          onPress={() => setDisclaimerVisible(true)}
        />
        <ListRow
          title="Privacy notice"
          icon={ShieldCheck}
          onPress={() => router.push('/settings/privacy')}
        />
        <ListRow
          title="Version"
          icon={Info}
          trailing={<Text color="neutral">{Constants.expoConfig?.version}</Text>}
        />
      </ListGroup>
      <Sheet
        isVisible={isDisclaimerVisible}
        title="Professional use"
        onDismiss={hideDisclaimer}
        actions={<Button label="Close" variant="outline" onPress={hideDisclaimer} />}
      >
        <Text color="neutral">{PROFESSIONAL_USE_DISCLAIMER}</Text>
      </Sheet>
    </Section>
  );
}
