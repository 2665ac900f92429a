import { blockHeight, roomOnPages, sectionHeight } from './measure';
import { type Paper, PRINT } from './paper';
import { line, type Report, type Section } from './report';

export type Page = Section[];

const CONTINUES = line('', 'Continued after this page.');
const continued = (section: Section): string =>
  section.title.endsWith('(continued)') ? section.title : `${section.title} (continued)`;
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

const heightOf = (section: Section, paper: Paper): number =>
  sectionHeight(section, sum(section.blocks.map((block) => blockHeight(block, paper))));

/** Charts are as tall as page one allows. */
function fitCharts(sections: Section[], room: number, paper: Paper): Section[] {
  const isChart = ({ blocks }: Section): boolean => blocks[0]?.kind === 'chart';
  const spare =
    room -
    sum(sections.filter((section) => !isChart(section)).map((section) => heightOf(section, paper)));
  return sections.map((section) => {
    if (!isChart(section)) return section;
    const sizes = PRINT.panelHeights.map((panelHeight) => ({
      ...section,
      blocks: section.blocks.map((block) => ({ ...block, panelHeight })),
    }));
    return sizes.find((sized) => heightOf(sized, paper) <= spare) ?? sizes.at(-1)!;
  });
}

interface Fit {
  section: Section;
  heights: number[];
  /** How many of its blocks stay on page one. */
  kept: number;
}

/** What leaves page one, in this order, until the rest fits. Warning signs are the last list to go. */
const GIVES_WAY: ((fit: Fit) => boolean)[] = [
  ({ kept, section }) => kept > (section.core ?? 1),
  ({ kept, section }) => kept === 1 && section.blocks[0]?.kind === 'chart',
  ({ kept, section }) => kept > 1 && !section.urgent,
  ({ kept }) => kept > 1,
  ({ kept, section }) => kept === 1 && !section.urgent,
];

/** Shortens the longest lists until page one fits, and returns what was taken off. */
function fitFront(
  sections: Section[],
  room: number,
  paper: Paper,
): { page: Page; overflow: Section[] } {
  const noteHeight = blockHeight(CONTINUES, paper);
  const fits = fitCharts(sections, room, paper).map((section): Fit => ({
    section,
    heights: section.blocks.map((block) => blockHeight(block, paper)),
    kept: section.blocks.length,
  }));
  const isCut = ({ heights, kept }: Fit): boolean => kept < heights.length;
  const overflows = (): boolean =>
    sum(
      fits.map((fit) =>
        sectionHeight(
          fit.section,
          sum(fit.heights.slice(0, fit.kept)) + (isCut(fit) ? noteHeight : 0),
        ),
      ),
    ) > room;
  const tail = ({ heights, kept, section }: Fit): number =>
    sum(heights.slice(Math.min(kept - 1, section.core ?? 1), kept));

  for (const givesWay of GIVES_WAY) {
    while (overflows()) {
      const [longest] = fits.filter(givesWay).sort((a, b) => tail(b) - tail(a));
      if (!longest) break;
      longest.kept--;
    }
  }
  // Moving something large may have left room to take smaller things back, from the top down.
  for (const fit of fits.filter(isCut)) {
    const least = fit.kept;
    fit.kept = Math.min(fit.heights.length, least + Math.floor(room / PRINT.lineHeight));
    while (fit.kept > least && overflows()) fit.kept--;
  }

  return {
    page: fits.map((fit) =>
      isCut(fit)
        ? { ...fit.section, blocks: [...fit.section.blocks.slice(0, fit.kept), CONTINUES] }
        : fit.section,
    ),
    overflow: fits.filter(isCut).map(({ section, kept }) => ({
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
