export { SetListsScreen as default } from '@/components/set-lists/set-lists-screen';
