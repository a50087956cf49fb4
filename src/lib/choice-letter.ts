export function choiceLetter(index: number): string {
  return 'ABCDE'.charAt(index);
}
