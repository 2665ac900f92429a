import { blockHeight, roomOnPages, sectionHeight } from './measure';
import type { Paper } from './paper';
import { line, type Report, type Section } from './report';

export type Page = Section[];

const CONTINUES = line('', 'Continued after this page.');
const continued = (section: Section): string =>
  section.title.endsWith('(continued)') ? section.title : `${section.title} (continued)`;
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** Shortens the longest lists until page one fits, and returns what was taken off. */
function fitFront(
  sections: Section[],
  room: number,
  paper: Paper,
): { page: Page; overflow: Section[] } {
  const noteHeight = blockHeight(CONTINUES, paper);
  const fits = sections.map((section) => ({
    section,
    heights: section.blocks.map((block) => blockHeight(block, paper)),
    kept: section.blocks.length,
  }));
  type Fit = (typeof fits)[number];
  const heightOf = ({ section, heights, kept }: Fit): number =>
    sectionHeight(section, sum(heights.slice(0, kept)) + (kept < heights.length ? noteHeight : 0));
  // In order of preference: the tail of a list, the tail of an essential one, a section's first line.
  const stages = [
    (fit: Fit) => fit.kept > 1 && !fit.section.essential,
    (fit: Fit) => fit.kept > 1,
    (fit: Fit) => fit.kept === 1 && fit.section.blocks[0]?.kind === 'line',
  ];
  const spare = ({ heights, kept }: Fit): number => sum(heights.slice(kept > 1 ? 1 : 0, kept));

  for (const canShorten of stages) {
    while (sum(fits.map(heightOf)) > room) {
      const [longest] = fits.filter(canShorten).sort((a, b) => spare(b) - spare(a));
      if (!longest) break;
      longest.kept--;
    }
  }
  // The note takes a line too, so a section may have been cut for nothing.
  for (const fit of fits) {
    const { kept } = fit;
    fit.kept = fit.heights.length;
    if (sum(fits.map(heightOf)) > room) fit.kept = kept;
  }
  const shortened = ({ section, kept }: Fit): boolean => kept < section.blocks.length;
  return {
    page: fits.map((fit) =>
      shortened(fit)
        ? { ...fit.section, blocks: [...fit.section.blocks.slice(0, fit.kept), CONTINUES] }
        : fit.section,
    ),
    overflow: fits.filter(shortened).map(({ section, kept }) => ({
      ...section,
      title: continued(section),
      blocks: section.blocks.slice(kept),
    })),
  };
}

function flow(sections: Section[], room: number, paper: Paper): Page[] {
  const pages: Page[] = [];
  let above = Infinity;
  for (const section of sections) {
    let open: Section | null = null;
    let openHeight = 0;
    for (const block of section.blocks) {
      const height = blockHeight(block, paper);
      if (above + sectionHeight(open ?? section, openHeight + height) > room) {
        pages.push([]);
        above = openHeight = 0;
        if (open)
          pages.at(-1)!.push((open = { ...section, title: continued(section), blocks: [] }));
      }
      if (!open) pages.at(-1)!.push((open = { ...section, blocks: [] }));
      open.blocks.push(block);
      openHeight += height;
    }
    if (open) above += sectionHeight(open, openHeight);
  }
  return pages;
}

/** Explicit pages, so that each can be numbered and name the patient in any print engine. */
export function paginate(report: Report, paper: Paper): Page[] {
  const { first, later } = roomOnPages(report, paper);
  const { page, overflow } = fitFront(
    report.front.filter(({ blocks }) => blocks.length > 0),
    first,
    paper,
  );
  const [body = [], ...appendices] = report.parts;
  return [
    page,
    ...[[...overflow, ...body], ...appendices].flatMap((part) => flow(part, later, paper)),
  ];
}
