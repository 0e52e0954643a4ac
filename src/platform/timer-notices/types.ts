export interface TimerNotice {
  timerId: string;
  title: string;
  body: string;
  /** Null where it can only be stopped in the app. */
  stopLabel: string | null;
  /** What the system's settings call these notifications. */
  group: string;
}

export interface TimerPress {
  timerId: string;
  choice: 'open' | 'stop';
  opensApp: boolean;
}

/** Silent notifications that stay while timers run. They share the reminders' permission. */
export interface TimerNotices {
  /** Replaces those on show. */
  show(notices: readonly TimerNotice[]): Promise<void>;
  /** Call it once, as the entry file loads. A press dismisses its notification. */
  onPress(listener: (press: TimerPress) => Promise<void>): void;
}
