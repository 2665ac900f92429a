import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { Timeline } from '@/components/chart/timeline';
import { Later } from '@/components/later';
import { Stack } from '@/components/layout';
import { Hint, Text } from '@/components/text';
import type { Page } from '@/models/report/paginate';
import type { Block, Report, Section } from '@/models/report/report';
import { joined, lowerFirst } from '@/models/words';

function Line({ lead, text }: { lead?: string; text: string }): ReactNode {
  return (
    <Text variant="small">
      {!!lead && <Text variant="smallStrong">{`${lead} `}</Text>}
      {text}
    </Text>
  );
}

function BlockPreview({ block }: { block: Block }): ReactNode {
  if (block.kind === 'line') return <Line {...block} />;
  if (block.kind === 'chart') return <Timeline chart={block.chart} panelHeight={56} />;
  // A phone is too narrow for the table's columns.
  return block.rows.map(([name, ...cells]) => (
    <Line
      key={name}
      lead={`${name}:`}
      text={joined(
        cells.map((cell, index) => cell && `${lowerFirst(block.columns[index + 1]![0])}: ${cell}`),
        '; ',
      )}
    />
  ));
}

function sectionPreview({ title, blocks, urgent }: Section): ReactNode {
  return (
    <Stack key={title}>
      <Text variant="strong" color={urgent ? 'danger' : 'accent'}>
        {title}
      </Text>
      {blocks.map((block, index) => (
        <BlockPreview key={index} block={block} />
      ))}
    </Stack>
  );
}

const FIRST_SECTIONS = 3;

/** The words and charts of one printed page, set for a phone screen. */
export function PagePreview({
  report,
  pages,
  index,
}: {
  report: Report;
  pages: Page[];
  index: number;
}): ReactNode {
  const page = pages[index] ?? [];
  const number = index + 1;
  return (
    <Card title={`Page ${number} of ${pages.length}`}>
      <Line lead={report.patient} text={number === 1 ? `\n${report.intro}` : ''} />
      {page.slice(0, FIRST_SECTIONS).map(sectionPreview)}
      <Later>
        {page.slice(FIRST_SECTIONS).map(sectionPreview)}
        {number === 1 && <Hint>{report.footnote}</Hint>}
      </Later>
    </Card>
  );
}
