export { SignInScreen as default } from '@/components/backup/sign-in-screen';
