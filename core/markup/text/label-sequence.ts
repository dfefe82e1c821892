import { readLabel, type Label } from './label-forms';

const DOUBTFUL = /^\s*(\d{1,2})(?:([-–/])(?= +\D)|(\.\d)(?= *$))/;

/**
 * Alone, « 2- x = 3 » and « 3.1 » are calculations. They are labels after « 1- » and above
 * « 3.1.1 », so there they get `mark`, an empty slot, which makes a label of what precedes it.
 */
export function confirmLabels(text: string, mark: string): string {
  const lines = text.split('\n');
  let last: Label | undefined;
  return lines
    .map((line, index) => {
      const [typed = '', number, style, subNumber] = DOUBTFUL.exec(line) ?? [];
      const isLabel = subNumber
        ? lines[index + 1]?.trim().startsWith(`${number}${subNumber}.1`)
        : style && style === last?.style && Number(number) - 1 === last.number;
      const confirmed =
        isLabel && !readLabel(line.trim())
          ? `${typed} ${mark}${line.slice(typed.length + 1)}`
          : line;
      const label = readLabel(confirmed.trim());
      if (label?.number !== undefined) last = label;
      return confirmed;
    })
    .join('\n');
}
