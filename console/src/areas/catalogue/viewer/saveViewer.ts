import type { FormInstance } from 'antd';

import type { Schemas } from '../../../api/client';
import { queryClient } from '../../../api/queryClient';
import { updateGrade, updateModel } from '../records';

export type ViewerDefinition = Omit<Schemas['ViewerModel'], 'glbKey'>;

export interface ViewerValues {
  model: Schemas['ModelRecord'];
  glbKey: string | null;
  definition: ViewerDefinition;
  grades: Schemas['GradeRecord'][];
  /** The stored `viewerNodeNames` of each of `grades`. */
  savedNodeNames: string[][];
  /** True after a save that stored the model and then failed at a grade. */
  isPartlySaved: boolean;
}

export function listUnsavedGrades({
  grades,
  savedNodeNames,
}: ViewerValues): Schemas['GradeRecord'][] {
  return grades.filter(
    ({ details }, index) =>
      JSON.stringify(details.viewerNodeNames) !==
      JSON.stringify(savedNodeNames[index]),
  );
}

/**
 * Saves the model and each edited grade, one request each. Every new version is
 * written to `form`, so that a retry does not conflict with the completed requests.
 */
export async function saveViewer(
  values: ViewerValues,
  form: FormInstance<ViewerValues>,
): Promise<void> {
  const { model, glbKey, definition, grades } = values;
  const viewer = glbKey ? { ...definition, glbKey } : null;
  const savedModel = await updateModel({
    ...model,
    details: { ...model.details, viewer },
  });
  form.setFieldValue(['model', 'version'], savedModel.version);

  try {
    for (const grade of listUnsavedGrades(values)) {
      const index = grades.indexOf(grade);
      const { version } = await updateGrade(grade);
      form.setFieldValue(['grades', index, 'version'], version);
      form.setFieldValue(
        ['savedNodeNames', index],
        grade.details.viewerNodeNames,
      );
    }
  } catch (error) {
    form.setFieldValue('isPartlySaved', true);
    // The other tabs edit the same records, and need their new versions.
    void queryClient.invalidateQueries();
    throw error;
  }
}
