export { EntryScreen } from './entry/entry-screen';
export { EventScreen } from './event-screen';
export { JournalScreen } from './journal-screen';
export { QuickLog } from './quick-log';
export { ReminderScreen } from './reminder-screen';
export { useReminders } from './use-reminders';
export { HelpScreen } from './warning-signs/help-screen';
export { RecentAdvice } from './warning-signs/recent-advice';
