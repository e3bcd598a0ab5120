export { ShowsScreen as default } from '@/components/shows/shows-screen';
