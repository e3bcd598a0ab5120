import type { ShowInput } from '@setlight/schema';
import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/platform/use-required-context';

/** The show that a stage without a `showId` creates when its performance starts. */
export interface NewShowRequest {
  showInput: ShowInput;
  /** Set by an editor that holds `showInput` as unsaved values. That editor closes together with the stage. */
  discardEditorValues?: () => void;
}

type NewShowRequestState = [NewShowRequest | null, (request: NewShowRequest | null) => void];

export const NewShowRequestContext = createContext<NewShowRequestState | null>(null);

export function useNewShowRequest(): NewShowRequestState {
  return useRequiredContext(NewShowRequestContext, 'NewShowRequestContext');
}
