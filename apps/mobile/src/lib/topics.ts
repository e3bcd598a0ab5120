/** Two names are one topic if their keys are equal. */
export function getTopicKey(name: string): string {
  return name.toLowerCase();
}
