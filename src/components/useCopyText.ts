import { useServices } from '../services/ServicesContext';
import { useToast } from './Toast';

/** Returns a function that copies `text` to the clipboard and shows `confirmation` as a toast. */
export function useCopyText() {
  const { clipboard } = useServices();
  const { showToast } = useToast();
  return (text: string, confirmation: string) => {
    clipboard.copyText(text);
    showToast(confirmation);
  };
}
