import { getCaseLabel, getShortCaseId, PANEL_LABELS, type SavedCase } from '@cytally/domain';
import { View } from 'react-native';
import { Badge, Card, Divider, formatDateTime, Row, Text } from '@/components';
import { formatDetails } from './format-details';

interface CaseFactsCardProps {
  savedCase: SavedCase;
}

export function CaseFactsCard({ savedCase }: CaseFactsCardProps) {
  const { id, panel, completedAt, specimenSource, amendedAt } = savedCase;
  const details = [PANEL_LABELS[panel], formatDateTime(completedAt), `ID ${getShortCaseId(id)}`];
  return (
    <Card>
      <View>
        <Text variant="identifier" selectable>
          {getCaseLabel(savedCase)}
        </Text>
        <Text variant="caption" color="neutral">
          {formatDetails(details)}
        </Text>
      </View>
      {amendedAt !== null && (
        <Row>
          <Badge tone="warning" label={`Amended ${formatDateTime(amendedAt)}`} />
        </Row>
      )}
      {specimenSource !== '' && (
        <>
          <Divider />
          <View>
            <Text variant="caption" color="neutral">
              Specimen source
            </Text>
            <Text selectable>{specimenSource}</Text>
          </View>
        </>
      )}
    </Card>
  );
}
