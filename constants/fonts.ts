export const fonts = {
  heading: 'DMSans_700Bold',
  subheading: 'DMSans_600SemiBold',
  body: 'Poppins_400Regular',
  label: 'Poppins_500Medium',
};
