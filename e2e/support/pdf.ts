import { mkdirSync, writeFileSync } from 'node:fs';

import { printPdf } from '../../scripts/summary-pdf';

/** A real PDF's pages: the text, and where and how large each piece of it is. */
export async function readPdf(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= document.numPages; number++) {
    const page = await document.getPage(number);
    const { items } = await page.getTextContent();
    const pieces = items
      .filter(({ str }) => str.trim())
      .map(({ str, width, transform }) => ({
        str,
        size: Math.abs(transform[3]),
        left: transform[4],
        right: transform[4] + width,
        bottom: transform[5],
      }));
    const text = items
      .map(({ str, hasEOL }) => str + (hasEOL ? ' ' : ''))
      .join('')
      .replace(/\s+/g, ' ')
      .normalize('NFKC');
    pages.push({ text, pieces, width: page.view[2], height: page.view[3] });
  }
  return { pages, text: pages.map(({ text }) => text).join(' ') };
}

/** With SHOTS set to a folder, also saves the PDF there. */
export async function pdfOf(browser, html, name) {
  const bytes = await printPdf(browser, html);
  if (process.env.SHOTS && name) {
    mkdirSync(`${process.env.SHOTS}/pdf`, { recursive: true });
    writeFileSync(`${process.env.SHOTS}/pdf/${name}.pdf`, bytes);
  }
  return readPdf(bytes);
}
