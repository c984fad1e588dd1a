import { usePhotoSlot } from '../../hooks/usePhotoSlot';
import { useRunCheck } from '../../hooks/useRunCheck';
import { PhotoCheckLayout, type PhotoCheckTexts } from './PhotoCheckLayout';
import { SinglePhotoInput } from './SinglePhotoInput';

interface SinglePhotoCheckProps extends PhotoCheckTexts {
  type: 'recognize' | 'analyze';
}

export function SinglePhotoCheck({ type, ...texts }: SinglePhotoCheckProps) {
  const check = useRunCheck();
  const slot = usePhotoSlot(check.clearError);
  const request = slot.photo && { type, imageUris: { image: slot.photo.uri } };

  return (
    <PhotoCheckLayout {...texts} check={check} request={request}>
      <SinglePhotoInput slot={slot} isDisabled={check.isRunning} />
    </PhotoCheckLayout>
  );
}
