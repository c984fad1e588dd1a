import { SinglePhotoCheck } from '../components/photos/SinglePhotoCheck';

export function RecognizeScreen() {
  return (
    <SinglePhotoCheck
      type="recognize"
      title="Recognize"
      description="Find the people you enrolled in a photo of up to 10 faces."
      actionLabel="Identify"
    />
  );
}
