import { MAX_SET_LIST_NAME_LENGTH, type SetList } from '@setlight/schema';
import { usePreventRemove } from 'expo-router';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { StackHeader } from '@/components/navigation/stack-header';
import { PerformButton } from '@/components/stage/perform-button';
import { AppTextInput } from '@/components/ui/app-text-input';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FieldMessage } from '@/components/ui/field-message';
import { GUTTER, MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { useEditorLayout } from '@/hooks/set-lists/use-editor-layout';
import { useSetListName } from '@/hooks/set-lists/use-set-list-name';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { isDefaultSetListName } from '@/lib/set-lists/set-list-name';

import { SetListActions } from './set-list-actions';

interface SetListHeaderProps {
  setList: SetList;
  hasPerformButton: boolean;
  isNameFocused: boolean;
  onNameFocusChange: (isFocused: boolean) => void;
  onCheckVenue: () => void;
  onDelete: () => void;
}

export function SetListHeader({
  setList,
  hasPerformButton,
  isNameFocused,
  onNameFocusChange,
  onCheckVenue,
  onDelete,
}: SetListHeaderProps): ReactNode {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const { text, previousName, errorMessage, hasUnsavedText, changeText, finishEditing, discardText } =
    useSetListName(setList);
  const openSheet = useOpenSheet();
  const { isSideBySide, isCompactHeight } = useEditorLayout();
  const isNameInline = isSideBySide || isCompactHeight;

  const allowRemoval = usePreventRemove(hasUnsavedText, ({ repeat }) =>
    openSheet(
      <ConfirmDialog
        title="Discard the new name?"
        message={`It isn’t saved, so this set list is still called “${setList.name}”.`}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          discardText();
          repeat();
        }}
      />,
    ),
  );

  function handleDelete(): void {
    discardText();
    allowRemoval();
    onDelete();
  }

  function handleBlur(): void {
    finishEditing();
    onNameFocusChange(false);
  }

  const nameInput = (
    <AppTextInput
      ref={inputRef}
      aria-label="Set list name"
      variant={isCompactHeight ? 'sheetTitle' : 'screenTitle'}
      value={text}
      placeholder={previousName}
      selectTextOnFocus={isDefaultSetListName(previousName)}
      enterKeyHint="done"
      onChangeText={changeText}
      onFocus={() => onNameFocusChange(true)}
      onBlur={handleBlur}
      style={styles.input}
    />
  );

  return (
    <>
      <StackHeader title={isNameInline && nameInput}>
        <SetListActions
          setList={setList}
          onCheckVenue={onCheckVenue}
          onRename={() => inputRef.current?.focus()}
          onDelete={handleDelete}
        />
        {hasPerformButton && <PerformButton setList={setList} />}
      </StackHeader>
      <View style={styles.field}>
        {!isNameInline && nameInput}
        {(isNameFocused || errorMessage !== undefined) && (
          <FieldMessage errorMessage={errorMessage} text={text.trim()} characterLimit={MAX_SET_LIST_NAME_LENGTH} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xs },
  input: { minHeight: MIN_TOUCH_TARGET },
});
