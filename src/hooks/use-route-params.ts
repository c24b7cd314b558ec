import { useRoute } from 'expo-router';
import { useMemo } from 'react';
import type * as z from 'zod';

/** Unlike useLocalSearchParams, does not percent-decode twice, which would alter "50%25". */
export function useRouteParams<Params>(schema: z.ZodType<Params>): Params {
  const { params } = useRoute();
  return useMemo(() => schema.parse(params ?? {}), [schema, params]);
}
