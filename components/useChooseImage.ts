import { useServices } from './ServicesContext';
import { useShowToast } from './ui/Toast';

/** Returns a function that opens the photo picker and reports when Android cannot. */
export function useChooseImage(): () => void {
  const services = useServices();
  const showToast = useShowToast();
  return () => {
    services.chooseImage().catch((error: unknown) => {
      console.warn('chooseImage failed', error);
      showToast('Couldn’t open your photos. Share the image to Askance instead.');
    });
  };
}
