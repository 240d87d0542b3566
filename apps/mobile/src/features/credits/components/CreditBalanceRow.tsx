import { getTotalCredits, MONTHLY_FREE_CREDITS } from '@cytally/domain';
import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import { ListGroup, ListRow } from '@/components';
import { useServices } from '@/services/services';
import { useUser } from '@/stores/store-hooks';
import { useIsOnline } from '@/stores/use-is-online';
import { useBalanceQuery } from '../balance-query';
import { formatBuckets } from '../format-credits';

function useRowText(): { title: string; subtitle: string } {
  const { backend } = useServices();
  const user = useUser();
  const isOnline = useIsOnline();
  const { data: balance, isError } = useBalanceQuery();

  if (balance) {
    const total = getTotalCredits(balance);
    const title = total === 1 ? '1 insight credit' : `${total} insight credits`;
    return { title, subtitle: formatBuckets(balance) };
  }
  const title = 'Insight credits';
  if (!backend) return { title, subtitle: 'Not available in this version' };
  if (!user) return { title, subtitle: `Sign in for ${MONTHLY_FREE_CREDITS} free each month` };
  if (!isOnline) return { title, subtitle: 'Shown once you are online' };
  return { title, subtitle: isError ? 'Could not be loaded' : 'Checking your balance…' };
}

export function CreditBalanceRow() {
  return (
    <ListGroup>
      <ListRow
        testID="credit-balance"
        icon={Coins}
        {...useRowText()}
        onPress={() => router.navigate('/credits')}
      />
    </ListGroup>
  );
}
