import { type Day, dayFromNumber, dayNumber } from '../day';
import { alertSd, baselineSize, isFrozen, isUsable, scoreSd, spreadOf } from './baseline';
import { type Metric, worseSign } from './metrics';
import type { Baseline } from './records';
import { type Series, weekValue } from './series';

/** One measure as known on the day being judged. Nothing in it looks ahead. */
export class Track {
  /** Of the current generation, usable yet or not. */
  baseline: Baseline | null = null;
  /** These three are NaN until the baseline is usable. */
  usual = NaN;
  alertSd = NaN;
  scoreSd = NaN;
  /** The first day on which rules apply. */
  rulesFrom = Infinity;
  week = NaN;
  /** The days that had a value, so far. */
  readonly valueDays: number[] = [];

  private readonly sign: number;
  private generation = 0;
  private startDay = 0;
  private stored: Baseline | undefined;
  private counted: number[] = [];

  /** Days are indexes into `series`; `origin` is the day number of index 0. */
  constructor(
    readonly metric: Metric,
    readonly series: Series,
    private readonly origin: number,
  ) {
    this.sign = worseSign(metric);
  }

  dateOf(day: number): Day {
    return dayFromNumber(this.origin + day);
  }

  /** Begins a baseline on `day`, from the values since `countFrom` unless a frozen one is stored. */
  restart(generation: number, day: number, countFrom: number, stored: Baseline[]): void {
    this.generation = generation;
    this.startDay = day;
    this.stored = stored.find(
      (one) => one.metric === this.metric && one.generation === generation && isFrozen(one),
    );
    this.counted = this.valueDays
      .filter((one) => one >= countFrom)
      .slice(0, baselineSize(this.metric).frozen);
    this.baseline = null;
    this.usual = this.alertSd = this.scoreSd = NaN;
    this.rulesFrom = Infinity;
    this.updateBaseline(day - 1);
  }

  advanceTo(day: number): void {
    const present = !Number.isNaN(this.series[day]);
    if (present) this.valueDays.push(day);
    if (this.rulesFrom === Infinity) {
      if (present && this.counted.length < baselineSize(this.metric).frozen) this.counted.push(day);
      if (present || this.stored) this.updateBaseline(day);
    }
    this.week = weekValue(this.metric, this.series, day);
  }

  /** How many alert sd worse than usual a value is. */
  worseBy(value: number): number {
    return (this.sign * (value - this.usual)) / this.alertSd;
  }

  /** The week value in score sd; worse is negative. */
  z(): number {
    return (this.sign * (this.usual - this.week)) / this.scoreSd;
  }

  /** The mean of the last 3 values, or for steadiness the last one. */
  latest(): number {
    const days = this.valueDays.slice(this.metric === 'steadiness' ? -1 : -3);
    return days.reduce((sum, day) => sum + this.series[day]!, 0) / days.length;
  }

  level(): number {
    return Math.max(0, this.worseBy(this.week) || 0, this.worseBy(this.latest()) || 0);
  }

  private updateBaseline(day: number): void {
    const storedApplies = this.stored && dayNumber(this.stored.toDay) - this.origin <= day;
    const baseline = storedApplies ? this.stored : this.measureBaseline();
    if (!baseline) return;
    this.baseline = this.stored ?? baseline;
    if (!isUsable(baseline)) return;
    this.usual = baseline.mean;
    this.alertSd = alertSd(baseline);
    this.scoreSd = scoreSd(baseline);
    if (storedApplies || (!this.stored && isFrozen(baseline))) {
      this.rulesFrom = Math.max(this.startDay, dayNumber(baseline.toDay) - this.origin + 1);
    }
  }

  private measureBaseline(): Baseline | undefined {
    const { metric, generation, counted } = this;
    if (counted.length === 0) return undefined;
    return {
      metric,
      generation,
      ...spreadOf(counted.map((day) => this.series[day]!)),
      fromDay: this.dateOf(counted[0]!),
      toDay: this.dateOf(counted.at(-1)!),
      daysUsed: counted.length,
    };
  }
}
