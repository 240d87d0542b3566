import { INSIGHT_COST } from '@cytally/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { Button, ConfirmationSheet, Text } from '@/components';
import { formatCreditCount } from '@/features/credits/format-credits';
import { useIsOnline } from '@/stores/use-is-online';

interface GenerateButtonProps {
  /** True when the case already has an insight for its current count. */
  isRepeat: boolean;
  isLoading: boolean;
  onGenerate: () => void;
}

const COST = formatCreditCount(INSIGHT_COST);

export function GenerateButton({ isRepeat, isLoading, onGenerate }: GenerateButtonProps) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRepeat() {
    setIsConfirming(false);
    onGenerate();
  }

  return (
    <>
      {!isOnline && (
        <Text variant="caption" color="neutral" isCentered>
          You are offline. The request will wait.
        </Text>
      )}
      <Button
        testID="generate-insight"
        label={isRepeat ? 'Generate again' : `Generate · ${COST}`}
        icon={Sparkles}
        variant={isRepeat ? 'outline' : 'primary'}
        disabled={isLoading}
        onPress={isRepeat ? () => setIsConfirming(true) : onGenerate}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Generate another insight?"
        message="The count has not changed, so the answer may be similar. The current insight is kept."
        confirmLabel={`Generate · ${COST}`}
        onConfirm={confirmRepeat}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
