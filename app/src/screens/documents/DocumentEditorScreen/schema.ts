import {
  documentInputSchema,
  documentVersionSchema,
} from '@hunting/core/documents';
import { limits } from '@hunting/core/limits';
import * as z from 'zod';
import { formatSize } from '../../../helpers/files/formatSize';
import type { PickedDocument } from '../../../helpers/files/pickDocument';
import { strings } from '../../../i18n';

const { staff } = strings.documents;

const formSchema = documentInputSchema.safeExtend({
  file: z
    .custom<PickedDocument | null>()
    .refine(
      (file) => (file?.size ?? 0) <= limits.pdfBytes,
      staff.tooLarge(formatSize(limits.pdfBytes)),
    ),
  change_note: z.string(),
  withdrawn: z.boolean(),
});
export type DocumentFormValues = z.infer<typeof formSchema>;

const always = { when: () => true };

export const newDocumentSchema = formSchema.refine(
  ({ file }) => file !== null,
  {
    ...always,
    path: ['file'],
    error: staff.fileRequired,
  },
);

export const existingDocumentSchema = formSchema.superRefine(
  (values, context) => {
    if (values.file === null) return;
    for (const { path, message } of documentVersionSchema.safeParse(values)
      .error?.issues ?? [])
      context.addIssue({ code: 'custom', path, message });
  },
);
