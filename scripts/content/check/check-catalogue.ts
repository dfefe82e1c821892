import { readCatalogue, type Reading } from '@/scripts/content/read/read-catalogue';

import { findAnswerProblems } from './answers';
import { renderPassage } from './markup';

/** Reads a catalogue, renders every text and evaluates every check. */
export function checkCatalogue(target: string): Reading {
  const reading = readCatalogue(target);
  const problems = [
    ...reading.problems,
    ...reading.texts.flatMap((text) => renderPassage(text).problems),
    ...reading.checks.flatMap(findAnswerProblems),
  ];
  return { ...reading, problems };
}
