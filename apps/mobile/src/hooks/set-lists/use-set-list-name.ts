import { setListInputSchema, type SetList } from '@setlight/schema';
import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

import { useAppStateChange } from '@/hooks/platform/use-app-state-change';

import { useUpdateSetList } from './use-set-lists';

const SAVE_DELAY_MS = 250;

interface SetListName {
  text: string;
  /** The name before the current edit. It is the stored name while `text` is blank. */
  previousName: string;
  errorMessage?: string;
  /** `text` is too long, or its write failed. */
  hasUnsavedText: boolean;
  changeText: (text: string) => void;
  finishEditing: () => void;
  discardText: () => void;
}

function validateName(text: string): string | undefined {
  return setListInputSchema.shape.name.safeParse(text.trim()).error?.issues[0]?.message;
}

/** Holds the typed name, and saves it whenever it is valid. */
export function useSetListName(setList: SetList): SetListName {
  const [text, setText] = useState(setList.name);
  const [previousName, setPreviousName] = useState(setList.name);
  const { mutate, isError, reset } = useUpdateSetList(setList.id);
  const errorMessage = validateName(text);
  const isBlank = text.trim() === '';
  const hasUnsavedText = !isBlank && (errorMessage !== undefined || isError);

  const scheduleSave = useMemo(() => debounce((name: string) => mutate({ name }), SAVE_DELAY_MS), [mutate]);
  useEffect(() => scheduleSave.flush, [scheduleSave]);
  useAppStateChange(scheduleSave.flush);

  function changeText(newText: string): void {
    setText(newText);
    const name = newText.trim() || previousName;
    if (!validateName(name)) scheduleSave(name);
  }

  function finishEditing(): void {
    scheduleSave.flush();
    if (isBlank) setText(previousName);
    else if (!errorMessage) setPreviousName(text.trim());
  }

  function discardText(): void {
    setText(setList.name);
    reset();
  }

  return { text, previousName, errorMessage, hasUnsavedText, changeText, finishEditing, discardText };
}
