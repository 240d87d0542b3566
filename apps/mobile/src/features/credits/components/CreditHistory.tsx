import type { Bucket, LedgerRow } from '@cytally/domain';
import dayjs from 'dayjs';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  Button,
  formatRecentDate,
  ListGroup,
  ListRow,
  Notice,
  Section,
  SkeletonRows,
  Text,
} from '@/components';
import type { CreditService } from '@/services/credit-service';
import { useIsOnline } from '@/stores/use-is-online';
import { getLedgerRowTitle } from '../format-credits';
import { useHistoryQuery } from '../history-query';
import { RetryNotice } from './RetryNotice';

interface CreditHistoryProps {
  service: CreditService;
  userId: string;
  ledgerSequence: number;
}

const BUCKET_LABELS: Record<Bucket, string> = { free: 'free', paid: 'purchased' };

function formatRowTime(timestamp: number): string {
  const date = dayjs(timestamp);
  const day = date.isSame(dayjs(), 'day') ? 'Today' : formatRecentDate(timestamp);
  return `${day}, ${date.format('HH:mm')}`;
}

function HistoryRow({ row }: { row: LedgerRow }) {
  const isGain = row.delta > 0;
  return (
    <ListRow
      testID="ledger-row"
      title={getLedgerRowTitle(row)}
      subtitle={`${formatRowTime(row.at)} · ${BUCKET_LABELS[row.bucket]}`}
      trailing={
        <Text isStrong isNumeric color={isGain ? 'success' : 'primary'}>
          {`${isGain ? '+' : '−'}${Math.abs(row.delta)}`}
        </Text>
      }
    />
  );
}

export function CreditHistory({ service, userId, ledgerSequence }: CreditHistoryProps) {
  const isOnline = useIsOnline();
  const query = useHistoryQuery(service, userId, ledgerSequence);
  const rows = query.data;
  const hasError = isOnline && query.isError;

  return (
    <Section title="History">
      {!rows && !isOnline && <Notice icon={WifiOff} message="Shown once you are online." />}
      {!rows && isOnline && !hasError && <SkeletonRows rowCount={3} label="Loading the history" />}
      {hasError && !query.isFetchNextPageError && (
        <RetryNotice message="The latest history could not be loaded." query={query} />
      )}
      {rows?.length === 0 && <Notice message="Credits that you get and spend are listed here." />}
      {rows && rows.length > 0 && (
        <ListGroup>
          {rows.map((row) => (
            <HistoryRow key={row.id} row={row} />
          ))}
        </ListGroup>
      )}
      {hasError && query.isFetchNextPageError && (
        <Notice tone="error" message="Earlier entries could not be loaded. Try again." />
      )}
      {query.hasNextPage && isOnline && (
        <Button
          label="Show earlier"
          variant="outline"
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
