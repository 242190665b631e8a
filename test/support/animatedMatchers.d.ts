/** Reanimated's `setUpTests` adds this matcher, but its published types omit it. */
declare namespace jest {
  interface Matchers<R> {
    toHaveAnimatedStyle(style: Record<string, unknown>): R;
  }
}
