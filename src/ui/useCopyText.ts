import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import { useToast } from './Toast';

/** Returns a function that copies `text` to the clipboard and confirms with a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const toast = useToast();
  return text => {
    clipboard.copyText(text);
    toast.showSuccess(t('common.copied'));
  };
}
