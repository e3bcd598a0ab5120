export { StageSettingsScreen as default } from '@/components/stage/stage-settings-screen';
