export { TrashScreen as default } from '@/components/trash/trash-screen';
