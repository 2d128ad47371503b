import type { Mutation, RejectedResult } from '@veilogg/domain/sync';
import { mutationSchema } from './sync.schemas';

interface ParsedMutations {
  mutations: Mutation[];
  rejections: RejectedResult[];
}

/** Returns the field of the record, or else of the mutation, that an issue's path points into. */
function getFieldName([mutationField = 'operation', recordField = mutationField]: PropertyKey[]): string {
  return String(mutationField === 'record' ? recordField : mutationField);
}

export function parseMutations(candidates: { mutationId: string }[]): ParsedMutations {
  const parsed: ParsedMutations = { mutations: [], rejections: [] };
  for (const candidate of candidates) {
    const result = mutationSchema.safeParse(candidate);
    if (result.success) {
      parsed.mutations.push(result.data);
    } else {
      const fields = [...new Set(result.error.issues.map((issue) => getFieldName(issue.path)))];
      parsed.rejections.push({ mutationId: candidate.mutationId, status: 'rejected', code: 'invalid_record', fields });
    }
  }
  return parsed;
}
