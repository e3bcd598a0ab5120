export { StageScreen as default } from '@/components/stage/stage-screen';
