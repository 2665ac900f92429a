import type { ReactNode } from 'react';

import { IconButton } from '@/components/button';
import { Fill, Inline, Wrap } from '@/components/layout';
import { Loaded } from '@/components/loaded';
import { Box } from '@/components/primitives';
import { Hint, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { PAIN_SHADES, RADIUS, SPACE, TARGET } from '@/constants/theme';
import { useServices, useToday } from '@/hooks/contexts';
import { themedStyles } from '@/hooks/theme/use-theme';
import { useNavigator } from '@/hooks/use-navigator';
import { addDays, type Day, formatDay, formatMonth, WEEKDAYS } from '@/models/day';
import { monthOf, weeksOf } from '@/models/journal/calendar';

import { shadeOf } from './pain-badge';
import type { ShownMonth } from './use-shown-month';

const useStyles = themedStyles(({ colors, width }) => {
  // Seven 44-point days need all of a narrow phone.
  const cell = Math.max(TARGET, Math.floor((width - 2 * SPACE.lg) / 7));
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center', width: 7 * cell },
    cell: { width: cell, alignItems: 'center' },
    day: {
      width: cell,
      height: 58,
      alignItems: 'center',
      paddingTop: 2,
      borderRadius: RADIUS.field,
      borderWidth: 2,
      borderColor: colors.ground,
      backgroundColor: colors.surface,
    },
    ahead: { backgroundColor: colors.ground },
    today: { borderColor: colors.accent },
    centred: { textAlign: 'center' },
    swatch: { borderRadius: SPACE.sm, paddingHorizontal: SPACE.sm, paddingVertical: 2 },
  };
});

function DayCell({
  date,
  pain,
  today,
  onPress,
}: {
  date: Day;
  pain: number | undefined;
  today: Day;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  const shade = pain === undefined ? undefined : shadeOf(pain);
  const ink = shade && { color: shade.text };
  const ahead = date > today && !shade;
  return (
    <Touchable
      label={`${formatDay(date)}, ${shade ? `pain ${pain}` : 'not logged'}`}
      disabled={ahead}
      onPress={onPress}
      style={[
        styles.day,
        ahead && styles.ahead,
        date === today && styles.today,
        shade && { backgroundColor: shade.fill },
      ]}
    >
      <Text variant="dayOfMonth" style={ink}>
        {Number(date.slice(8))}
      </Text>
      {shade && (
        <Text variant="figure" style={ink}>
          {pain}
        </Text>
      )}
    </Touchable>
  );
}

export function Calendar({ month, setMonth, pains }: ShownMonth): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const navigator = useNavigator();
  const { firstWeekday } = useServices().locale;

  return (
    <>
      <Inline>
        <IconButton
          label="Previous month"
          repeatable
          icon="back"
          onPress={() => setMonth(monthOf(addDays(month.from, -1)))}
        />
        <Fill>
          <Text variant="bar" style={styles.centred}>
            {formatMonth(month.from)}
          </Text>
        </Fill>
        <IconButton
          label="Next month"
          repeatable
          icon="forward"
          disabled={month.to >= today}
          onPress={() => setMonth(monthOf(addDays(month.to, 1)))}
        />
      </Inline>
      <Loaded from={pains}>
        {(painOn) => (
          <Box style={styles.grid}>
            {WEEKDAYS.map((_, column) => (
              <Box key={column} aria-hidden style={styles.cell}>
                <Text variant="dayOfMonth" color="muted">
                  {WEEKDAYS[(column + firstWeekday) % 7]?.slice(0, 2)}
                </Text>
              </Box>
            ))}
            {weeksOf(month, firstWeekday)
              .flat()
              .map((date, index) =>
                date ? (
                  <DayCell
                    key={date}
                    date={date}
                    pain={painOn[date]}
                    today={today}
                    onPress={() => navigator.navigate('Entry', { date })}
                  />
                ) : (
                  <Box key={index} style={styles.cell} />
                ),
              )}
          </Box>
        )}
      </Loaded>
      <Wrap>
        <Hint>Pain</Hint>
        {PAIN_SHADES.map(({ label, fill, text }) => (
          <Box key={label} style={[styles.swatch, { backgroundColor: fill }]}>
            <Text variant="small" style={{ color: text }}>
              {label}
            </Text>
          </Box>
        ))}
      </Wrap>
      <Hint>Tap a day to fill it in or change it.</Hint>
    </>
  );
}
