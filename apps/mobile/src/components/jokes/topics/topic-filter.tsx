import type { ReactNode } from 'react';

import { FormField } from '@/components/ui/form-field';
import { OptionButton, OptionButtonGroup } from '@/components/ui/option-button';
import { useTopics } from '@/hooks/jokes/use-joke-queries';
import { getTopicKey } from '@/lib/jokes/topics';

interface TopicFilterProps {
  /** Undefined selects all topics. */
  topic: string | undefined;
  onChange: (topic: string | undefined) => void;
}

/** The topics in use as wrapping options, for a sheet. Renders nothing if no joke has a topic. */
export function TopicFilter({ topic, onChange }: TopicFilterProps): ReactNode {
  const { data: topics = [] } = useTopics();
  if (topics.length === 0 && topic === undefined) return null;

  const selectedKey = getTopicKey(topic ?? '');
  return (
    <FormField label="Topic">
      <OptionButtonGroup>
        <OptionButton label="All topics" isSelected={topic === undefined} onPress={() => onChange(undefined)} />
        {topics.map(({ name }) => (
          <OptionButton
            key={name}
            label={name}
            isSelected={getTopicKey(name) === selectedKey}
            onPress={() => onChange(name)}
          />
        ))}
      </OptionButtonGroup>
    </FormField>
  );
}
