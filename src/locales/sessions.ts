export const sessionStrings = {
  missed: {
    title: 'Log a missed session',
    logged: (reason: string): string => `Logged: ${reason}`,
  },
};
