export const TABS = [
  { route: 'index', href: '/', label: 'Timeline', glyph: 'list' },
  { route: 'focus', href: '/focus', label: 'Focus', glyph: 'timer' },
  { route: 'analytics', href: '/analytics', label: 'Analytics', glyph: 'chart-pie' },
  { route: 'insights', href: '/insights', label: 'Insights', glyph: 'lightbulb' },
] as const;

export const TAB_BAR_HEIGHT = 60;

/** These two include the space below them. */
export const RUNNING_BAR_HEIGHT = 54;
export const ADD_BUTTON_HEIGHT = 72;
