import { preferredLanguage } from '@mesura/core/language';
import { useTranslation } from 'react-i18next';

export const useLanguage = () => preferredLanguage([useTranslation().i18n.language]);
