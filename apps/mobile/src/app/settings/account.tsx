export { AccountScreen as default } from '@/components/backup/account-screen';
