type OptionalText = string | false | null | undefined;

/** Joins the non-empty `parts` of a visible line, as in "312 items · 2.4 GB". */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` of an accessibility label with a separator that screen readers pause at. */
export function joinLabels(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** The left-to-right mark keeps the width first in right-to-left text. Returns null for unknown dimensions. */
export function formatDimensions({ width, height }: { width: number; height: number }): string | null {
  return width > 0 && height > 0 ? `\u200e${width} × ${height}` : null;
}
