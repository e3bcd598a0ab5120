import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TOPIC_LENGTH } from '@setlight/schema';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ControlledTextField } from '@/components/ui/controlled-text-field';
import { OptionButton, OptionButtonGroup } from '@/components/ui/option-button';
import { Sheet } from '@/components/ui/sheet';
import { SheetActions } from '@/components/ui/sheet-actions';
import { useTopics } from '@/hooks/jokes/use-joke-queries';
import { useCloseSheet } from '@/hooks/ui/use-sheet';
import { suggestTopics, topicFormSchema } from '@/lib/jokes/topics';

interface AddTopicSheetProps {
  message?: string;
  /** Omitted from the suggestions. */
  excludedTopics?: readonly string[];
  onAdd: (topic: string) => void;
}

export function AddTopicSheet({ message, excludedTopics, onAdd }: AddTopicSheetProps): ReactNode {
  const closeSheet = useCloseSheet();
  const { control, handleSubmit } = useForm({ defaultValues: { name: '' }, resolver: zodResolver(topicFormSchema) });
  const enteredText = useWatch({ control, name: 'name' });
  const topicsInUse = useTopics().data?.map((topic) => topic.name) ?? [];
  const suggestions = suggestTopics(topicsInUse, enteredText, excludedTopics);

  function addTopic(topic: string): void {
    closeSheet();
    onAdd(topic);
  }

  function submitForm(): void {
    void handleSubmit(({ name }) => addTopic(name))();
  }

  return (
    <Sheet title="Add a topic" message={message} footer={<SheetActions confirmLabel="Add" onConfirm={submitForm} />}>
      <ControlledTextField
        control={control}
        name="name"
        label="Topic"
        placeholder="Dating, family, clean…"
        characterLimit={MAX_TOPIC_LENGTH}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      {suggestions.length > 0 && (
        <OptionButtonGroup>
          {suggestions.map((topic) => (
            <OptionButton key={topic} label={topic} onPress={() => addTopic(topic)} />
          ))}
        </OptionButtonGroup>
      )}
    </Sheet>
  );
}
