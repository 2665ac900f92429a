export interface PainSliderProps {
  /** Until there is a value the slider shows no thumb. */
  value: number | null;
  onChange(pain: number): void;
}
