import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

/** For segments and switches. */
export function playSelectionFeedback(): void {
  void selectionAsync();
}

/** For the start and the end of a drag. */
export function playDragFeedback(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

/** For a swipe or a long press that takes effect. */
export function playCommitFeedback(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}
