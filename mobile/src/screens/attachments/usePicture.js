import { useMessages } from '../../components/useMessages.js';
import { useGetPictureQuery, useRetryPictureMutation } from '../../store/pictures.js';

/**
 * Returns the picture's `uri` (null until it is on the device), its `loadState` and `errorCode`
 * (undefined until they are read), and `retryTransfer`.
 */
export function usePicture({ displayKey, storageKey }) {
  const { reportFailure } = useMessages();
  const { currentData } = useGetPictureQuery({ displayKey, storageKey });
  const [retryPicture] = useRetryPictureMutation();
  const retryTransfer = () => reportFailure(retryPicture({ displayKey, storageKey }));
  return { uri: null, ...currentData, retryTransfer };
}
