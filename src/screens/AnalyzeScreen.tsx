import { SinglePhotoCheck } from '../components/photos/SinglePhotoCheck';

export function AnalyzeScreen() {
  return (
    <SinglePhotoCheck
      type="analyze"
      title="Analyze"
      description="Estimate the age, gender and expression of up to 10 faces, and see their 3D mesh."
      actionLabel="Analyze"
    />
  );
}
