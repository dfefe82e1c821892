import { colors } from '@/constants/design';

/** Each screen draws its own header. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
};
