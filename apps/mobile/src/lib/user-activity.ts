export type UserActivity = 'idle' | 'editing' | 'performing';

// An allowlist, so that a new screen is left undisturbed by default.
const IDLE_PATHNAMES = ['/', '/set-lists', '/shows', '/settings', '/settings/account', '/settings/sign-in'];

export function getUserActivity(pathname: string): UserActivity {
  if (pathname === '/stage') return 'performing';
  return IDLE_PATHNAMES.includes(pathname) ? 'idle' : 'editing';
}
