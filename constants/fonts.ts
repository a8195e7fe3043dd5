export const fonts = {
  heading: 'DMSans_700Bold',
  subheading: 'DMSans_600SemiBold',
  body: 'Poppins_400Regular',
  label: 'Poppins_500Medium',
};

/** The 200 % that WCAG asks for. Beyond it, a screen's head and foot would fill a phone. */
export const largestTextScale = 2;
