import type { Mode } from '@cytally/domain';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, Row, SegmentedControl, useToast } from '@/components';
import { appendPhrase, hasPhrase, PHRASE_CATEGORIES, removePhrase } from './note-phrases';
import type { CaseForm } from './use-case-form';

interface QuickPhrasesProps {
  form: CaseForm;
  mode: Mode;
}

export function QuickPhrases({ form, mode }: QuickPhrasesProps) {
  const categories = PHRASE_CATEGORIES[mode];
  const [category, setCategory] = useState(categories[0]);
  const showToast = useToast();
  const presentPhrases = useWatch({
    control: form.control,
    name: 'notes',
    compute: (notes) =>
      categories.flatMap(({ phrases }) => phrases.filter((phrase) => hasPhrase(notes, phrase))),
  });

  function togglePhrase(phrase: string): void {
    const notes = form.getValues('notes');
    const nextNotes = hasPhrase(notes, phrase)
      ? removePhrase(notes, phrase)
      : appendPhrase(notes, phrase);
    if (nextNotes === null) showToast('The notes have no room for this phrase.', 'warning');
    else form.setValue('notes', nextNotes);
  }

  return (
    <>
      <SegmentedControl
        label="Quick phrases"
        segments={categories.map((value) => ({ value, label: value.label }))}
        value={category}
        onChange={setCategory}
      />
      <Row isWrapping>
        {category.phrases.map((phrase) => {
          const isPresent = presentPhrases.includes(phrase);
          return (
            <Chip
              key={phrase}
              role="checkbox"
              aria-checked={isPresent}
              label={phrase}
              icon={isPresent ? Check : Plus}
              isSelected={isPresent}
              onPress={() => togglePhrase(phrase)}
            />
          );
        })}
      </Row>
    </>
  );
}
