import { atLeast, type Metric } from './metrics';
import type { Change } from './records';
import type { Track } from './track';

export const QUIET_DAYS = 14;
export const PAUSE_DAYS = 7;
const FURTHER_SD = 1.5;

export interface Episode {
  /** The last day on which one of the group's rules held. */
  lastHeld: number;
}

/** Decides when one group's changes are news. */
export class GroupWatch {
  episode: Episode | null = null;
  private lastAlert = -Infinity;
  private noted: number[] = [];

  constructor(private readonly tracks: Track[]) {}

  /** A new baseline starts afresh, but keeps the pause between alerts. */
  restart(): void {
    this.episode = null;
    this.noted = [];
  }

  /** Takes the group's changes on `day`, and returns the measure to alert under, if any. */
  observe(day: number, changes: Change[]): Metric | null {
    if (this.episode && day - this.episode.lastHeld > QUIET_DAYS) this.restart();
    if (this.episode) this.lowerNotedLevels();
    const [first] = changes;
    if (!first) return null;
    if (this.episode) this.episode.lastHeld = day;
    if (day - this.lastAlert < PAUSE_DAYS) return null;

    const news = this.episode ? changes.find(({ metric }) => this.isFurther(metric)) : first;
    if (!news) return null;
    this.episode ??= { lastHeld: day };
    this.lastAlert = day;
    this.noted = this.tracks.map((track) => track.level());
    return news.metric;
  }

  /** Recovery lowers the bar, so that a relapse is news again. */
  private lowerNotedLevels(): void {
    this.tracks.forEach((track, index) => {
      if (!Number.isNaN(track.week))
        this.noted[index] = Math.min(this.noted[index]!, track.level());
    });
  }

  private isFurther(metric: Metric): boolean {
    return this.tracks.some(
      (track, index) =>
        track.metric === metric &&
        atLeast(track.worseBy(track.week), this.noted[index]! + FURTHER_SD),
    );
  }
}
