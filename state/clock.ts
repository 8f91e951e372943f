import { create } from 'zustand';

/** The time that rendering uses, in epoch milliseconds. */
export const useClock = create<{ now: number }>(() => ({ now: Date.now() }));

export function advanceClock(): void {
  useClock.setState({ now: Date.now() });
}
