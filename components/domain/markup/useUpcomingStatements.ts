import { useEffect } from 'react';
import { createStore } from 'zustand/vanilla';

/** A little more than a screen of cards. Each one costs memory in the page until the tap. */
const PREPARED_CARDS = 10;

/** What a page that shows nothing yet typesets while the student chooses. */
export const upcomingTexts = createStore<{ sources: string[] }>(() => ({ sources: [] }));

/** For a list of exercise cards: its first statements are typeset before one is tapped. */
export function useUpcomingStatements(exercises: { statement: string }[]): void {
  const sources = JSON.stringify(
    exercises.slice(0, PREPARED_CARDS).map(({ statement }) => statement),
  );
  useEffect(() => upcomingTexts.setState({ sources: JSON.parse(sources) }), [sources]);
}
