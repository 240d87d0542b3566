import { useStore } from 'zustand';
import { Columns, Screen, useAnnouncement } from '@/components';
import { useBalanceQuery } from '@/features/credits/balance-query';
import { BalanceButton } from '@/features/credits/components/BalanceButton';
import { CaseRoute } from '@/features/routing/CaseRoute';
import type { CaseEntry } from '@/stores/case-store';
import { useStores, useUser } from '@/stores/store-hooks';
import { useWideLayout } from '@/theme';
import { isBasedOnEarlierCount, isInProgress } from '../case-insights';
import { BlockerAction } from '../components/BlockerAction';
import { BlockerNotice } from '../components/BlockerNotice';
import { CaseHeading } from '../components/CaseHeading';
import { GenerateButton } from '../components/GenerateButton';
import { InsightDisclaimer } from '../components/InsightDisclaimer';
import { InsightList } from '../components/InsightList';
import { InsightPreview } from '../components/InsightPreview';
import { InsightSkeleton } from '../components/InsightSkeleton';
import { ProgressButton } from '../components/ProgressButton';
import { ProgressNotice } from '../components/ProgressNotice';
import { RequestDetails } from '../components/RequestDetails';
import { useCaseInsights } from '../insight-hooks';
import { getInsightBlocker } from '../insight-requirements';
import { useInsightContext } from '../InsightProvider';

const TITLE = 'AI insight';

function CaseInsight({ entry }: { entry: CaseEntry }) {
  const { savedCase } = entry;
  const { environment } = useStores();
  const isWide = useWideLayout();
  const { store, engine } = useInsightContext();
  const userId = useUser()?.id;
  const balance = useBalanceQuery().data;
  const isStoreLoaded = useStore(store, (state) => state.isLoaded);
  const { doneInsights, progress } = useCaseInsights(savedCase.id);

  const [latestInsight] = doneInsights;
  const hasCurrentInsight = !!latestInsight && !isBasedOnEarlierCount(latestInsight, savedCase);
  const isRunning = progress?.status === 'running';
  const now = environment.getNow();
  const blocker = isInProgress(progress)
    ? null
    : getInsightBlocker({ hasServer: engine !== null, userId, entry, balance, now });
  useAnnouncement(hasCurrentInsight && !progress ? 'Insight ready' : null);

  function renderFooter() {
    if (engine && isInProgress(progress)) return <ProgressButton queue={engine.queue} />;
    // Nothing needs doing when the insight is up to date and another cannot be requested.
    if (blocker) return !hasCurrentInsight && <BlockerAction blocker={blocker} entry={entry} />;
    return (
      <GenerateButton
        isRepeat={hasCurrentInsight}
        isLoading={!isStoreLoaded}
        onGenerate={() => userId && void engine?.queue.requestInsight(userId, savedCase)}
      />
    );
  }

  const requestDetails = <RequestDetails savedCase={savedCase} balance={balance} />;
  return (
    <Screen
      isWide
      header={{ title: TITLE, actions: balance && <BalanceButton balance={balance} /> }}
      footer={renderFooter()}
    >
      <Columns
        first={
          <>
            <InsightDisclaimer />
            <CaseHeading savedCase={savedCase} />
            {isWide && requestDetails}
          </>
        }
        second={
          <>
            {progress && engine && <ProgressNotice progress={progress} queue={engine.queue} />}
            {blocker && !hasCurrentInsight && (
              <BlockerNotice blocker={blocker} savedCase={savedCase} balance={balance} />
            )}
            {isRunning && <InsightSkeleton />}
            {!isRunning && !latestInsight && <InsightPreview />}
            <InsightList insights={doneInsights} savedCase={savedCase} />
          </>
        }
      />
      {!isWide && requestDetails}
    </Screen>
  );
}

export function InsightScreen() {
  return <CaseRoute title={TITLE}>{(entry) => <CaseInsight entry={entry} />}</CaseRoute>;
}
