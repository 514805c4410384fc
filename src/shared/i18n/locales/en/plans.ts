export const plans = {
  unreadable: {
    title: 'Cannot open this plan',
    message: 'Its stored data could not be read. Your other plans are not affected.',
  },
};
