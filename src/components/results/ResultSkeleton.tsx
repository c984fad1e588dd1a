import { Card } from '../Card';
import { Skeleton } from '../Skeleton';

export function ResultSkeleton() {
  return (
    <Card accessible role="progressbar" aria-label="Loading">
      <Skeleton width="100%" aspectRatio={1.5} />
      <Skeleton width="60%" height={34} />
      <Skeleton width="100%" height={14} />
      <Skeleton width="80%" height={14} />
    </Card>
  );
}
