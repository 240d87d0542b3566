import Cloud from 'lucide-react-native/icons/cloud';
import Mic from 'lucide-react-native/icons/mic';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Screen, Text } from '@/components';

const PRIVACY_TOPICS = [
  {
    icon: Smartphone,
    title: 'On this device',
    text: 'Counts, cases and settings are stored on this device. Without an account, Cytally sends none of them anywhere. Follow your laboratory’s rules on which identifiers you may enter.',
  },
  {
    icon: Cloud,
    title: 'With an account',
    text: 'Your e-mail address and your saved cases, with their identifiers and notes, are stored on Cytally’s server so that they reach your other devices. No other user can open them. Unfinished counts stay on this device, and so does your address after you sign out, until this device learns that the account is deleted.',
  },
  {
    icon: Sparkles,
    title: 'AI insights',
    text: 'When you ask for an insight, the AI provider receives the specimen type, the counts, the percentages and the values derived from them. It never receives the identifier, the specimen source or your notes.',
  },
  {
    icon: Mic,
    title: 'Voice',
    text: 'The microphone is on only while voice is on, and Cytally keeps no recording. Speech is recognized on this device. Audio goes to the system’s online recognizer only if you allow it, and you can withdraw that under Voice.',
  },
  {
    icon: Wallet,
    title: 'Credits',
    text: 'The server keeps a history of your credits. Payments go through the app store, so Cytally never sees your card. No case data is used for ads.',
  },
  {
    icon: Share,
    title: 'Exports',
    text: 'A PDF or CSV holds the identifier and notes, and goes only where you send it. Cytally removes its own copy the next time it starts.',
  },
  {
    icon: Trash,
    title: 'Deleting your data',
    text: 'Deleting your account in Settings removes your cases, insights and credits from the server within 30 days. So that nothing is credited twice, the server keeps a one-way code of your address until the month ends, and one of each purchase. Cases on this device stay until you clear them.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen header={{ title: 'Privacy notice' }}>
      {PRIVACY_TOPICS.map(({ icon, title, text }) => (
        <Card key={title}>
          <Row gap="md">
            <Icon glyph={icon} size={24} />
            <Text role="heading" isStrong style={styles.title}>
              {title}
            </Text>
          </Row>
          <Text variant="detail" color="neutral">
            {text}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
