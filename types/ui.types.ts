export interface LabeledAction {
  label: string;
  onPress(): void;
}

/** A position in window coordinates. */
export interface Point {
  x: number;
  y: number;
}
