import { getCaseLabel, getShortCaseId, PANEL_LABELS, type SavedCase } from '@cytally/domain';
import { View } from 'react-native';
import { Badge, Card, Divider, formatDateTime, Row, Text } from '@/components';

interface CaseFactsCardProps {
  savedCase: SavedCase;
}

function CaseFact({ label, value }: { label: string; value: string }) {
  if (value === '') return null;
  return (
    <View>
      <Text variant="caption" color="neutral">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

export function CaseFactsCard({ savedCase }: CaseFactsCardProps) {
  const { specimenSource, notes, amendedAt } = savedCase;
  return (
    <Card>
      <View>
        <Text variant="heading" selectable>
          {getCaseLabel(savedCase)}
        </Text>
        <Text variant="caption" color="neutral">
          {PANEL_LABELS[savedCase.panel]} · {formatDateTime(savedCase.completedAt)} · ID{' '}
          {getShortCaseId(savedCase.id)}
        </Text>
      </View>
      {amendedAt !== null && (
        <Row>
          <Badge tone="warning" label={`Amended ${formatDateTime(amendedAt)}`} />
        </Row>
      )}
      {specimenSource + notes !== '' && <Divider />}
      <CaseFact label="Specimen source" value={specimenSource} />
      <CaseFact label="Morphology notes" value={notes} />
    </Card>
  );
}
