import { MODES, TEXT_LIMITS, type SetupChoices } from '@cytally/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useRef } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Button, Columns, Row, Screen, Section, SegmentedControl, TextField } from '@/components';
import { useSetting, useStores } from '@/stores/store-hooks';
import { useLandscapePhoneLayout } from '@/theme';
import { ModeCard } from './ModeCard';
import { PanelSummary } from './PanelSummary';

const PANEL_SEGMENTS = [
  { value: 'std6', label: '6-cell', testID: 'panel-std6' },
  { value: 'ext12', label: '12-cell', testID: 'panel-ext12' },
] as const;

const TARGET_SEGMENTS = [
  { value: 100, label: '100', testID: 'target-100' },
  { value: 200, label: '200', testID: 'target-200' },
  { value: 500, label: '500', testID: 'target-500' },
  { value: null, label: 'Free', testID: 'target-free' },
] as const;

export function SetupScreen() {
  const { settings, caseActions } = useStores();
  const choices = useSetting('lastSetup');
  const { control } = useForm({ defaultValues: { identifier: '' } });
  const identifier = useWatch({ control, name: 'identifier' });
  const isLandscapePhone = useLandscapePhoneLayout();
  const hasStarted = useRef(false);
  const { mode, bloodPanel, targets } = choices;
  const panel = mode === 'marrow' ? 'marrow' : bloodPanel;

  function updateChoices(changes: Partial<SetupChoices>) {
    settings.updateSettings({ lastSetup: { ...choices, ...changes } });
  }

  function startCount() {
    if (hasStarted.current) return;
    hasStarted.current = true;
    router.replace(
      `/count/${caseActions.startCount({ panel, target: targets[mode], identifier })}`,
    );
  }

  return (
    <Screen
      isWide={isLandscapePhone}
      header={{
        title: 'New count',
        actions: (
          <Button
            label="Cell guide"
            icon={BookOpen}
            variant="plain"
            isCompact
            maxFontScale={1.2}
            onPress={() => router.navigate(`/guide?panel=${panel}`)}
          />
        ),
      }}
      footer={<Button testID="start-count" label="Start" onPress={startCount} />}
    >
      <Columns
        isStacked={!isLandscapePhone}
        first={
          <Section title="Specimen">
            <Row gap="md" role="radiogroup" aria-label="Specimen">
              {MODES.map((cardMode) => (
                <ModeCard
                  key={cardMode}
                  mode={cardMode}
                  isSelected={cardMode === mode}
                  onPress={() => updateChoices({ mode: cardMode })}
                />
              ))}
            </Row>
            {mode === 'blood' && (
              <SegmentedControl
                label="Panel"
                segments={PANEL_SEGMENTS}
                value={bloodPanel}
                onChange={(value) => updateChoices({ bloodPanel: value })}
              />
            )}
            <PanelSummary panel={panel} />
          </Section>
        }
        second={
          <>
            <Section title="Cells to count">
              <SegmentedControl
                label="Cells to count"
                segments={TARGET_SEGMENTS}
                value={targets[mode]}
                onChange={(value) => updateChoices({ targets: { ...targets, [mode]: value } })}
              />
            </Section>
            <Controller
              control={control}
              name="identifier"
              render={({ field }) => (
                <TextField
                  testID="identifier-input"
                  label="Identifier (optional)"
                  placeholder="Patient or accession ID"
                  value={field.value}
                  onChangeText={field.onChange}
                  maxLength={TEXT_LIMITS.identifier}
                  hasCharacterCount
                  autoCapitalize="characters"
                  autoComplete="off"
                  autoCorrect={false}
                  returnKeyType="go"
                  onSubmitEditing={startCount}
                />
              )}
            />
          </>
        }
      />
    </Screen>
  );
}
