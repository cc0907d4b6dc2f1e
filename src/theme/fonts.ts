import { fontFamilies } from './tokens';

export const fontAssets = {
  [fontFamilies.regular]: require('../../assets/fonts/BeVietnamPro_400Regular.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/BeVietnamPro_500Medium.ttf'),
  [fontFamilies.semibold]: require('../../assets/fonts/BeVietnamPro_600SemiBold.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/BeVietnamPro_700Bold.ttf'),
};
