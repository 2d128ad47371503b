import { RECORD_KINDS } from '@veilogg/domain/records';
import type { Mutation, RejectedResult } from '@veilogg/domain/sync';
import { z } from 'zod';
import { mutationSchema, RECORD_SCHEMAS } from './sync.schemas';

// `z.validate` stops at the first issue. `safeParse` collects all, and a 16 MB body can hold tens of millions.

interface ParsedMutations {
  mutations: Mutation[];
  rejections: RejectedResult[];
}

const upsertEnvelopeSchema = z.object({ kind: z.enum(RECORD_KINDS), record: z.record(z.string(), z.unknown()) });

/** Returns no field where the fault is outside the fields of a record. */
function listInvalidFields(candidate: unknown): string[] {
  if (!z.validate(upsertEnvelopeSchema, candidate)) return [];
  return Object.entries(RECORD_SCHEMAS[candidate.kind].shape)
    .filter(([field, fieldSchema]) => !z.validate(fieldSchema, candidate.record[field]))
    .map(([field]) => field);
}

export function parseMutations(candidates: { mutationId: string }[]): ParsedMutations {
  const mutations: Mutation[] = [];
  const rejections: RejectedResult[] = [];
  for (const candidate of candidates) {
    const { mutationId } = candidate;
    if (z.validate(mutationSchema, candidate)) mutations.push(mutationSchema.parse(candidate));
    else
      rejections.push({ mutationId, status: 'rejected', code: 'invalid_record', fields: listInvalidFields(candidate) });
  }
  return { mutations, rejections };
}
