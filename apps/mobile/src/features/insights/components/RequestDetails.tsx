import {
  buildInsightInput,
  getTotalCredits,
  INSIGHT_COST,
  type Balance,
  type SavedCase,
} from '@cytally/domain';
import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ListGroup, ListRow } from '@/components';
import { formatCreditCount } from '@/features/credits/format-credits';
import { useUser } from '@/stores/store-hooks';
import { useIsOnline } from '@/stores/use-is-online';
import { useWideLayout } from '@/theme';
import { DisclosureRow } from './DisclosureRow';
import { InsightInputTable } from './InsightInputTable';

interface RequestDetailsProps {
  savedCase: SavedCase;
  balance: Balance | undefined;
}

function useBalanceText(balance: Balance | undefined): string {
  const user = useUser();
  const isOnline = useIsOnline();
  if (!user) return 'Refunded if the insight fails';
  if (!balance) return 'Your balance has not loaded yet';
  const creditCount = formatCreditCount(getTotalCredits(balance));
  return `${isOnline ? 'Your' : 'Last known'} balance: ${creditCount}`;
}

/** What a request costs, and exactly what it sends. */
export function RequestDetails({ savedCase, balance }: RequestDetailsProps) {
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Coins}
          title={`${formatCreditCount(INSIGHT_COST)} per insight`}
          subtitle={useBalanceText(balance)}
          onPress={() => router.navigate('/credits')}
        />
      </ListGroup>
      <DisclosureRow
        icon={ShieldCheck}
        title="What the AI receives"
        subtitle="Counts only. Never the identifier, source, notes or WBC."
        isInitiallyExpanded={useWideLayout()}
      >
        <InsightInputTable input={buildInsightInput(savedCase)} />
      </DisclosureRow>
    </>
  );
}
