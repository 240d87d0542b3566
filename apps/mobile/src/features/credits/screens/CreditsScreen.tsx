import { MONTHLY_FREE_CREDITS } from '@cytally/domain';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Coins from 'lucide-react-native/icons/coins';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  Button,
  Columns,
  EmptyState,
  formatDateTime,
  navigateBack,
  Notice,
  Screen,
} from '@/components';
import type { CreditService } from '@/services/credit-service';
import { useServices } from '@/services/services';
import { useUser } from '@/stores/store-hooks';
import { useIsOnline } from '@/stores/use-is-online';
import { useBalanceQuery } from '../balance-query';
import { BalanceCard } from '../components/BalanceCard';
import { CreditHistory } from '../components/CreditHistory';
import { CreditPacks } from '../components/CreditPacks';
import { CreditsSkeleton } from '../components/CreditsSkeleton';
import { RetryNotice } from '../components/RetryNotice';
import { RewardedAdCard } from '../components/RewardedAdCard';

function AccountCredits({ service, userId }: { service: CreditService; userId: string }) {
  const isOnline = useIsOnline();
  const query = useBalanceQuery();
  const balance = query.data;

  if (!balance && !isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        title="You are offline"
        message="Your balance appears here once you are back online. Counting works as usual."
        action={<Button label="Go back" variant="outline" onPress={navigateBack} />}
      />
    );
  }
  if (!balance && query.isError) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title="Credits could not be loaded"
        message="The server did not answer. Your credits are not affected."
        action={<Button label="Try again" onPress={() => query.refetch()} />}
      />
    );
  }
  if (!balance) return <CreditsSkeleton />;

  const cacheNote = `Balance as of ${formatDateTime(query.dataUpdatedAt)}.`;
  return (
    <>
      {!isOnline && <Notice icon={WifiOff} title="You are offline" message={cacheNote} />}
      {isOnline && query.isError && (
        <RetryNotice message={`The server did not answer. ${cacheNote}`} query={query} />
      )}
      <Columns
        first={
          <>
            <BalanceCard balance={balance} />
            <RewardedAdCard userId={userId} balance={balance} />
          </>
        }
        second={<CreditPacks userId={userId} balance={balance} />}
      />
      <CreditHistory service={service} userId={userId} ledgerSequence={balance.ledgerSequence} />
    </>
  );
}

function CreditsContent() {
  const { backend } = useServices();
  const user = useUser();

  if (!backend) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Credits are not available"
        message="Sign-in is not set up in this version. Counting, saving and exporting work without it."
        action={<Button label="Go back" variant="outline" onPress={navigateBack} />}
      />
    );
  }
  if (!user) {
    return (
      <EmptyState
        icon={Coins}
        title={`${MONTHLY_FREE_CREDITS} free credits every month`}
        message="One credit buys one AI insight. Sign in to get yours, with no subscription."
        action={<Button label="Sign in" onPress={() => router.navigate('/sign-in')} />}
      />
    );
  }
  return <AccountCredits key={user.id} service={backend.credits} userId={user.id} />;
}

export function CreditsScreen() {
  return (
    <Screen header={{ title: 'Credits' }} isWide>
      <CreditsContent />
    </Screen>
  );
}
