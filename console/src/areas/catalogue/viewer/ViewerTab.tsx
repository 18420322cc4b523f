import { Card, Col, Form, Row, Select } from 'antd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/client';
import { MediaUpload } from '../../../components/MediaUpload';
import { PageForm } from '../../../components/PageForm';
import { localize } from '../../../utils/format';
import { updateGrade, updateModel, type ModelRecords } from '../records';
import { CameraInput } from './CameraInput';
import type { GlbNames } from './ViewerFrame';
import { ViewerPreview } from './ViewerPreview';

type ViewerDefinition = Omit<Schemas['ViewerModel'], 'glbKey'>;

interface ViewerValues {
  model: Schemas['ModelRecord'];
  glbKey: string | null;
  definition: ViewerDefinition;
  grades: Schemas['GradeRecord'][];
}

const EMPTY_DEFINITION: ViewerDefinition = {
  paintMaterialNames: [],
  upholsteryMaterialNames: [],
  driverCamera: null,
  rearSeatCamera: null,
};

export function ViewerTab({ model, grades, colours }: ModelRecords): ReactNode {
  const { viewer } = model.details;

  async function saveViewer({
    model: record,
    glbKey,
    definition,
    grades: editedGrades,
  }: ViewerValues): Promise<void> {
    const details = {
      ...record.details,
      viewer: glbKey ? { ...definition, glbKey } : null,
    };
    await updateModel({ ...record, details });
    for (const grade of editedGrades) {
      const storedNames = grades.find(({ id }) => id === grade.id)?.details
        .viewerNodeNames;
      if (
        JSON.stringify(storedNames) !==
        JSON.stringify(grade.details.viewerNodeNames)
      ) {
        await updateGrade(grade);
      }
    }
  }

  return (
    <Card>
      <PageForm
        initialValues={{
          model,
          grades,
          glbKey: viewer?.glbKey ?? null,
          definition: viewer ?? EMPTY_DEFINITION,
        }}
        onSubmit={saveViewer}
      >
        <ViewerEditor colours={colours} />
      </PageForm>
    </Card>
  );
}

function ViewerEditor({ colours }: Pick<ModelRecords, 'colours'>): ReactNode {
  const { t } = useTranslation();
  const form = Form.useFormInstance<ViewerValues>();
  const values = Form.useWatch((allValues: ViewerValues) => allValues, {
    form,
    preserve: true,
  });
  const [names, setNames] = useState<GlbNames>();
  const { glbKey, definition, grades } =
    values ?? (form.getFieldsValue(true) as ViewerValues);
  return (
    <Row gutter={32}>
      <Col xs={24} xl={10}>
        <Form.Item
          name="glbKey"
          label={t('catalogue.viewer.file')}
          extra={t('catalogue.viewer.fileHint')}
        >
          <MediaUpload
            kind="model"
            width="100%"
            height={96}
            label={t('catalogue.viewer.file')}
          />
        </Form.Item>
        {glbKey && (
          <>
            <GlbNamesField
              name={['definition', 'paintMaterialNames']}
              label={t('catalogue.viewer.paint')}
              knownNames={names?.materialNames}
            />
            <GlbNamesField
              name={['definition', 'upholsteryMaterialNames']}
              label={t('catalogue.viewer.upholstery')}
              knownNames={names?.materialNames}
            />
            {grades.map(({ id, details }, index) => (
              <GlbNamesField
                key={id}
                name={['grades', index, 'details', 'viewerNodeNames']}
                label={t('catalogue.viewer.gradeNodes', {
                  name: localize(details.name),
                })}
                knownNames={names?.nodeNames}
              />
            ))}
            <Form.Item
              name={['definition', 'driverCamera']}
              label={t('catalogue.viewer.driverCamera')}
            >
              <CameraInput />
            </Form.Item>
            <Form.Item
              name={['definition', 'rearSeatCamera']}
              label={t('catalogue.viewer.rearSeatCamera')}
            >
              <CameraInput />
            </Form.Item>
          </>
        )}
      </Col>
      <Col xs={24} xl={14}>
        {glbKey && (
          <ViewerPreview
            key={glbKey}
            viewer={{ ...definition, glbKey }}
            grades={grades}
            colours={colours}
            onLoad={setNames}
          />
        )}
      </Col>
    </Row>
  );
}

interface GlbNamesFieldProps {
  name: (string | number)[];
  label: string;
  /** The names that the GLB has. Undefined until the preview has loaded it. */
  knownNames?: string[];
}

function GlbNamesField({
  name,
  label,
  knownNames,
}: GlbNamesFieldProps): ReactNode {
  const { t } = useTranslation();
  const unknownNames = Form.useWatch<string[]>(name)?.filter(
    value => knownNames && !knownNames.includes(value),
  );
  const warning = unknownNames?.length
    ? t('catalogue.viewer.unknownNames', { names: unknownNames.join(', ') })
    : undefined;
  return (
    <Form.Item
      name={name}
      label={label}
      help={warning}
      validateStatus={warning && 'warning'}
    >
      <Select mode="tags" options={knownNames?.map(value => ({ value }))} />
    </Form.Item>
  );
}
