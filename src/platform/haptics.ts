export interface Haptics {
  trigger(feedback: 'success' | 'error' | 'selection'): void;
}
