export function printFileKey(id: string): string {
  return `print-files/${id}`;
}
