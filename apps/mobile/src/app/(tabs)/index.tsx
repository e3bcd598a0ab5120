export { JokesScreen as default } from '@/components/jokes/jokes-screen';
