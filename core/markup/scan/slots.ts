import type { Piece } from './piece';

/** A slot holds a piece's place in the text, between two code points that no text may contain. */
export const slotFor = (index: number) => `\uFDD0${index}\uFDD1`;

export function fillSlots(html: string, pieces: Piece[]): string {
  return html.replace(/\uFDD0(\d+)\uFDD1/g, (_, index) => pieces[Number(index)]?.html ?? '');
}

export const firstPiece = (text: string, pieces: Piece[]): Piece | undefined =>
  pieces[Number(/^\s*\uFDD0(\d+)/.exec(text)?.[1])];

export const lastPiece = (text: string, pieces: Piece[]): Piece | undefined =>
  pieces[Number(/\uFDD0(\d+)\uFDD1\s*$/.exec(text)?.[1])];
