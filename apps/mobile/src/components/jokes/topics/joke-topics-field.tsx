import { MAX_TOPIC_COUNT, type JokeInput } from '@setlight/schema';
import without from 'lodash/without';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { BadgeButton } from '@/components/ui/badge-button';
import { OptionButtonGroup } from '@/components/ui/option-button';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { appendTopic } from '@/lib/jokes/topics';

import { AddTopicSheet } from './add-topic-sheet';

export function JokeTopicsField({ control }: { control: Control<JokeInput> }): ReactNode {
  const openSheet = useOpenSheet();
  const { value: topics, onChange } = useController({ control, name: 'topics' }).field;

  function openAddTopicSheet(): void {
    openSheet(<AddTopicSheet excludedTopics={topics} onAdd={(topic) => onChange(appendTopic(topics, topic))} />);
  }

  return (
    <OptionButtonGroup>
      {topics.map((topic) => (
        <BadgeButton
          key={topic}
          label={topic}
          actionLabel={`Remove topic ${topic}`}
          trailingIcon={X}
          onPress={() => onChange(without(topics, topic))}
        />
      ))}
      {topics.length < MAX_TOPIC_COUNT && (
        <BadgeButton label="+ Topic" actionLabel="Add a topic" color="foregroundMuted" onPress={openAddTopicSheet} />
      )}
    </OptionButtonGroup>
  );
}
