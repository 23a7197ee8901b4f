import { Skeleton } from '../../components';

export function ReportSkeleton() {
  return (
    <>
      <Skeleton height={82} />
      <Skeleton height={208} />
      <Skeleton height={88} />
      <Skeleton width="50%" height={24} />
    </>
  );
}
