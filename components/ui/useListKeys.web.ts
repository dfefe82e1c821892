import { type RefObject, useEffect } from 'react';
import type { View } from 'react-native';

/** Letters typed with shorter pauses, in milliseconds, spell one name. */
const SPELLING_PAUSE = 700;

/** One list is open at a time. */
const ROW = '[role=menuitem]';
const openRows = () => [...document.querySelectorAll<HTMLElement>(ROW)];

function focusRow(index: number): void {
  openRows()[Math.max(0, index)]?.focus();
}

function startsWith({ innerText }: HTMLElement, letters: string): boolean {
  const start = innerText.slice(0, letters.length);
  return start.localeCompare(letters, undefined, { sensitivity: 'base' }) === 0;
}

function keysOfList() {
  let spelt = { letters: '', at: 0 };
  return (event: KeyboardEvent) => {
    const { key, timeStamp } = event;
    const rows = openRows();
    const at = rows.findIndex((row) => row === document.activeElement);
    const next = { ArrowDown: at + 1, ArrowUp: at - 1, Home: 0, End: rows.length - 1 }[key];
    if (next !== undefined) {
      event.preventDefault();
      focusRow(next);
    } else if (/^\S$/.test(key)) {
      const goesOn = timeStamp - spelt.at < SPELLING_PAUSE && spelt.letters !== key;
      spelt = { letters: goesOn ? spelt.letters + key : key, at: timeStamp };
      const fromHere = [...rows.slice(goesOn ? at : at + 1), ...rows];
      fromHere.find((row) => startsWith(row, spelt.letters))?.focus();
    }
  };
}

function keysOfField(field: RefObject<unknown>) {
  return (event: KeyboardEvent) => {
    const { key, target } = event;
    if (target !== field.current || !/^Arrow(Up|Down)$/.test(key)) return;
    event.preventDefault();
    if (target instanceof HTMLElement) target.click();
  };
}

/** The keys of a browser's own dropdown: arrows, Home, End and a name's first letters. */
export function useListKeys(field: RefObject<View | null>, open: boolean, chosenAt: number) {
  useEffect(() => {
    const onKey = open ? keysOfList() : keysOfField(field);
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [field, open]);

  // The list's modal gives the focus to a view around the rows. Once it has, the choice takes it.
  useEffect(() => {
    if (!open) return;
    function passOn(event?: FocusEvent): void {
      // From a row, it went to the scroll bar, and the list must stay where it is dragged.
      if (openRows().some((row) => row === event?.relatedTarget)) return;
      queueMicrotask(() => document.activeElement?.querySelector(ROW) && focusRow(chosenAt));
    }
    passOn();
    document.addEventListener('focusin', passOn);
    return () => document.removeEventListener('focusin', passOn);
  }, [open, chosenAt]);
}
