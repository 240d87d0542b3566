import { getTotalCredits, type Balance } from '@cytally/domain';
import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import { Button } from '@/components';
import { formatCreditCount } from '../format-credits';

/** For a header, so that the balance stays in view while the screen scrolls. */
export function BalanceButton({ balance }: { balance: Balance }) {
  return (
    <Button
      label={formatCreditCount(getTotalCredits(balance))}
      icon={Coins}
      variant="plain"
      isCompact
      maxFontScale={1.2}
      onPress={() => router.navigate('/credits')}
    />
  );
}
