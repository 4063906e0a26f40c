import { useMemo } from 'react';

import { useEndpoints } from '@/context/AppContext';
import type { EndpointFields } from '@/domain/endpoint';
import { findDuplicateEndpoint } from '@/domain/validation';

export function useDuplicateWarning(
  { method, route }: EndpointFields,
  editedId: string | undefined,
): string | undefined {
  const endpoints = useEndpoints();
  const duplicate = useMemo(
    () => findDuplicateEndpoint(endpoints, { method, route }, editedId),
    [endpoints, method, route, editedId],
  );
  return (
    duplicate &&
    `An active card already covers ${duplicate.method} ${duplicate.route}. You can still save this one.`
  );
}
