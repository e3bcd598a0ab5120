import type { JokeInput } from '@setlight/schema';

import { EMPTY_JOKE_INPUT, jokeAdapter } from '@/data/jokes/joke-adapter';
import { useDraftForm, type DraftForm, type LeaveBlockedHandler } from '@/hooks/drafts/use-draft-form';

export function useJokeForm(jokeId: string | null, onLeaveBlocked: LeaveBlockedHandler): DraftForm<JokeInput> {
  return useDraftForm({ adapter: jokeAdapter, recordId: jokeId, emptyValues: EMPTY_JOKE_INPUT, onLeaveBlocked });
}
