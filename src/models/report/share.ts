import type { Devices } from '../services';
import { reportHtml } from './html';
import type { Report } from './report';

/** The one path by which a document leaves the app. */
export async function shareReport(
  report: Report,
  { printer, locale: { paper } }: Pick<Devices, 'printer' | 'locale'>,
): Promise<void> {
  await printer.share({
    html: reportHtml(report, paper, printer.setsMargins),
    paper,
    fileName: report.fileName,
  });
}
