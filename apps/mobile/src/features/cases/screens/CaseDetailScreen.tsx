import { getDifferential } from '@cytally/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Columns, Row, Screen } from '@/components';
import { CaseInsightsSection } from '@/features/insights/components/CaseInsightsSection';
import { ResultSummary } from '@/features/results/ResultSummary';
import { ResultTable } from '@/features/results/ResultTable';
import { CaseRoute } from '@/features/routing/CaseRoute';
import { CaseSyncNotices } from '@/features/sync/components/CaseSyncNotices';
import type { CaseEntry } from '@/stores/case-store';
import { useStores } from '@/stores/store-hooks';
import { useOpenDrafts } from '@/stores/use-open-drafts';
import { CaseActions } from '../components/CaseActions';
import { CaseFactsCard } from '../components/CaseFactsCard';
import { CaseNotesCard } from '../components/CaseNotesCard';
import { DraftCard } from '../components/DraftCard';

const TITLE = 'Case';

function CaseDetail({ entry }: { entry: CaseEntry }) {
  const { caseActions } = useStores();
  const { savedCase } = entry;
  const differential = useMemo(() => getDifferential(savedCase), [savedCase]);
  const workingCopy = useOpenDrafts().find((draft) => draft.id === savedCase.id);
  const casePath = `/cases/${savedCase.id}`;

  function editDetails() {
    caseActions.openWorkingCopy(entry, 'result');
    router.navigate(`${casePath}/edit`);
  }

  return (
    <Screen
      isWide
      header={{
        title: TITLE,
        actions: (
          <Button
            label="Edit details"
            icon={Pencil}
            variant="plain"
            isCompact
            maxFontScale={1.2}
            onPress={editDetails}
          />
        ),
      }}
      footer={
        <Row>
          <Button
            testID="open-insight"
            label="AI insight"
            icon={Sparkles}
            variant="outline"
            maxFontScale={1.2}
            style={styles.footerButton}
            onPress={() => router.navigate(`${casePath}/insight`)}
          />
          <Button
            testID="open-export"
            label="Export"
            icon={Share}
            maxFontScale={1.2}
            style={styles.footerButton}
            onPress={() => router.navigate(`${casePath}/export`)}
          />
        </Row>
      }
    >
      <CaseSyncNotices entry={entry} />
      {workingCopy && <DraftCard draft={workingCopy} />}
      <Columns
        first={
          <>
            <CaseFactsCard savedCase={savedCase} />
            <ResultSummary differential={differential} target={savedCase.target} />
            <CaseNotesCard notes={savedCase.notes} />
          </>
        }
        second={
          <>
            <ResultTable differential={differential} target={savedCase.target} />
            <CaseInsightsSection savedCase={savedCase} />
            <CaseActions entry={entry} />
          </>
        }
      />
    </Screen>
  );
}

export function CaseDetailScreen() {
  return <CaseRoute title={TITLE}>{(entry) => <CaseDetail entry={entry} />}</CaseRoute>;
}

const styles = StyleSheet.create({
  footerButton: { flex: 1 },
});
