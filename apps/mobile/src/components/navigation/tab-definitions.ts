import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';

export const TAB_DEFINITIONS = [
  { routeName: 'index', label: 'Jokes', icon: NotebookPen, sfSymbol: 'square.and.pencil' },
  { routeName: 'set-lists', label: 'Set Lists', icon: ListOrdered, sfSymbol: 'list.number' },
  { routeName: 'shows', label: 'Shows', icon: MicVocal, sfSymbol: 'music.mic' },
  { routeName: 'settings', label: 'Settings', icon: Settings, sfSymbol: 'gearshape' },
] as const;
