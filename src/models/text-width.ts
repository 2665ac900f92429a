/** Helvetica and Arial advance widths for ASCII 32–126, in hundredths of the font size, rounded up. */
// prettier-ignore
const ASCII = [
  28, 28, 36, 56, 56, 89, 67, 20, 34, 34, 39, 59, 28, 34, 28, 28, 56, 56, 56, 56, 56, 56, 56, 56,
  56, 56, 28, 28, 59, 59, 59, 56, 102, 67, 67, 73, 73, 67, 62, 78, 73, 28, 50, 67, 56, 84, 73, 78,
  67, 78, 73, 67, 62, 73, 67, 95, 67, 67, 62, 28, 28, 28, 47, 56, 34, 56, 56, 50, 56, 56, 28, 56,
  56, 23, 23, 50, 23, 84, 56, 56, 56, 56, 34, 50, 28, 56, 50, 73, 50, 50, 50, 34, 26, 34, 59,
];

/** An estimate on the wide side, for laying out text with no renderer at hand. */
export function textWidth(text: string, size: number): number {
  let hundredths = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    hundredths += ASCII[code - 32] ?? (code < 0x590 ? 75 : 105);
  }
  return hundredths * size * 0.0103;
}

/** Breaks between words, and inside a word that is wider than the line. */
export function wrapText(text: string, size: number, width: number): string[] {
  if (textWidth(text, size) <= width) return [text];
  const lines: string[] = [];
  let line = '';
  let used = 0;
  const space = textWidth(' ', size);
  const place = (piece: string, needs: number, gap: number): void => {
    if (line !== '' && used + gap + needs > width) {
      lines.push(line);
      line = '';
    }
    used = line === '' ? needs : used + gap + needs;
    line += line !== '' && gap > 0 ? ` ${piece}` : piece;
  };
  for (const word of text.split(' ')) {
    const needs = textWidth(word, size);
    if (needs <= width) place(word, needs, space);
    else
      [...word].forEach((letter, index) =>
        place(letter, textWidth(letter, size), index === 0 ? width : 0),
      );
  }
  return [...lines, line];
}
