import type { Draft } from '@cytally/domain';
import { useState } from 'react';
import { DraftRoute } from '@/features/routing/DraftRoute';
import { useFeedback } from '@/stores/feedback';
import { useStores } from '@/stores/store-hooks';
import { CounterView } from './components/CounterView';
import { createCountSession } from './session/count-session';
import { CountSessionContext } from './session/session-context';
import { useAutomaticPause } from './session/use-automatic-pause';
import { useCounterKeys } from './session/use-counter-keys';
import { useResultRoute } from './session/use-result-route';

function Counter({ draft }: { draft: Draft }) {
  const { drafts, environment } = useStores();
  const giveFeedback = useFeedback();
  const [session] = useState(() =>
    createCountSession(draft, {
      giveFeedback,
      updateDraft: (changes) => drafts.updateDraft(draft.id, changes),
      getNow: environment.getNow,
    }),
  );
  const openResult = useResultRoute(session, draft.id);

  useCounterKeys(session, () => openResult('identifier'));
  useAutomaticPause(session);

  return (
    <CountSessionContext value={session}>
      <CounterView identifier={draft.identifier.trim()} onFinish={() => openResult()} />
    </CountSessionContext>
  );
}

export function CounterScreen() {
  return <DraftRoute>{(draft) => <Counter draft={draft} />}</DraftRoute>;
}
