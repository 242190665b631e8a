/** Returns a file-name-safe id that is unique on this device. */
export function createUniqueId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
