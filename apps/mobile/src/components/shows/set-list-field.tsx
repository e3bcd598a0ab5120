import type { ShowInput } from '@setlight/schema';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { FormField } from '@/components/ui/form-field';
import { PickerInput } from '@/components/ui/picker-input';
import { QueryContent } from '@/components/ui/query-content';
import type { SelectOption } from '@/components/ui/segmented-control';
import { useLinkableSetLists } from '@/hooks/shows/use-show-queries';

import { DELETED_SET_LIST_LABEL } from './set-list-label';

/** Includes `initialSetListId` even if that set list is deleted, so that editing a show can keep the link. */
function buildOptions(
  setLists: { id: string; name: string }[],
  initialSetListId: string | null,
): SelectOption<string>[] {
  const options = setLists.map(({ id, name }) => ({ value: id, label: name }));
  if (initialSetListId !== null && !setLists.some(({ id }) => id === initialSetListId)) {
    options.unshift({ value: initialSetListId, label: DELETED_SET_LIST_LABEL });
  }
  return [{ value: '', label: 'None' }, ...options];
}

export function SetListField({ control }: { control: Control<ShowInput> }): ReactNode {
  const setListsQuery = useLinkableSetLists();
  const { field } = useController({ control, name: 'setListId' });
  const [initialSetListId] = useState(field.value);
  return (
    <FormField label="Set list">
      <QueryContent query={setListsQuery}>
        {(setLists) => (
          <PickerInput
            label="Set list"
            options={buildOptions(setLists, initialSetListId)}
            value={field.value ?? ''}
            onChange={(value) => field.onChange(value || null)}
          />
        )}
      </QueryContent>
    </FormField>
  );
}
