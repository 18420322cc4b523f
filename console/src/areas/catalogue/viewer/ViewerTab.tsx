import { Alert, Card, Col, Form, Row, Select } from 'antd';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaUpload } from '../../../components/MediaUpload';
import { PageForm } from '../../../components/PageForm';
import { formatList, getLocalizedText } from '../../../utils/format';
import type { ModelRecords } from '../records';
import { CameraInput } from './CameraInput';
import {
  listUnsavedGrades,
  saveViewer,
  type ViewerDefinition,
  type ViewerValues,
} from './saveViewer';
import type { GlbNames } from './ViewerFrame';
import { ViewerPreview } from './ViewerPreview';

const EMPTY_DEFINITION: ViewerDefinition = {
  paintMaterialNames: [],
  upholsteryMaterialNames: [],
  driverCamera: null,
  rearSeatCamera: null,
};

export function ViewerTab({ model, grades, colours }: ModelRecords): ReactNode {
  const { viewer } = model.details;
  return (
    <Card>
      <PageForm
        initialValues={{
          model,
          grades,
          glbKey: viewer?.glbKey ?? null,
          definition: viewer ?? EMPTY_DEFINITION,
          savedNodeNames: grades.map(({ details }) => details.viewerNodeNames),
          isPartlySaved: false,
        }}
        onSubmit={saveViewer}
      >
        <ViewerEditor colours={colours} />
        <PartialSaveAlert />
      </PageForm>
    </Card>
  );
}

/** The result is empty during the first render. */
function useViewerValues(): ViewerValues {
  return Form.useWatch((allValues: ViewerValues) => allValues, {
    form: Form.useFormInstance<ViewerValues>(),
    preserve: true,
  });
}

function PartialSaveAlert(): ReactNode {
  const { t } = useTranslation();
  const values = useViewerValues();
  const unsavedGrades = values.isPartlySaved ? listUnsavedGrades(values) : [];
  const names = formatList(
    unsavedGrades.map(({ details }) => getLocalizedText(details.name)),
  );
  return (
    names && (
      <Alert
        type="warning"
        showIcon
        title={t('catalogue.viewer.partlySaved', { names })}
        style={{ marginBottom: 16 }}
      />
    )
  );
}

function ViewerEditor({ colours }: Pick<ModelRecords, 'colours'>): ReactNode {
  const { t } = useTranslation();
  const { glbKey, definition, grades } = useViewerValues();
  const [names, setNames] = useState<GlbNames>();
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
                  name: getLocalizedText(details.name),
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
