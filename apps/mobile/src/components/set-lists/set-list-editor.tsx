import type { SetList } from '@setlight/schema';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '@/components/ui/query-content';
import { useEditorLayout } from '@/hooks/set-lists/use-editor-layout';
import { useSetListItems } from '@/hooks/set-lists/use-set-list-items';

import { SetLengthCard } from './set-length-card';
import { SetListHeader } from './set-list-header';
import { SideBySidePanes } from './side-by-side-panes';
import { SwitchedPanes } from './switched-panes';

interface SetListEditorProps {
  setList: SetList;
  onDelete: () => void;
}

export function SetListEditor({ setList, onDelete }: SetListEditorProps): ReactNode {
  const itemsQuery = useSetListItems(setList.id);
  const { isSideBySide, isCompactHeight, keyboardHeight, isConstrainedByKeyboard } = useEditorLayout();
  const [isNameFocused, setIsNameFocused] = useState(false);
  const isSearchExpanded = isConstrainedByKeyboard && !isNameFocused;

  return (
    <>
      <SetListHeader
        setList={setList}
        isNameInline={isSideBySide || isCompactHeight}
        onNameFocusChange={setIsNameFocused}
        onDelete={onDelete}
      />
      <QueryContent query={itemsQuery}>
        {(items) => (
          <View style={[styles.body, { paddingBottom: keyboardHeight }]}>
            {!isSearchExpanded && <SetLengthCard setList={setList} items={items} />}
            {isSideBySide ? (
              <SideBySidePanes setListId={setList.id} items={items} hasHeadings={!isCompactHeight} />
            ) : (
              <SwitchedPanes setListId={setList.id} items={items} isSwitchVisible={!isSearchExpanded} />
            )}
          </View>
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
