import { ColorPicker, Flex, Form, Select } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { client, type Schemas } from '../../../api/client';
import { AddButton } from '../../../components/AddButton';
import { DataTable } from '../../../components/DataTable';
import { TextPair } from '../../../components/TextPair';
import { formatYen, getLocalizedText } from '../../../utils/format';
import { createOptions } from '../../../utils/options';
import { ColourLabel } from '../ColourLabel';
import { ListingFields, NameField } from '../fields';
import { OfferStatus } from '../OfferStatus';
import { RowActions } from '../RecordButtons';
import {
  getNextSortOrder,
  selectColours,
  useOfferedModels,
  type ModelRecords,
} from '../records';

const COLOUR_KINDS: Schemas['ColourKind'][] = ['body', 'interior'];
const FINISHES: Schemas['ColourFinish'][] = ['solid', 'metallic', 'pearl'];

export function ColoursTab({ model, colours }: ModelRecords): ReactNode {
  return (
    <Flex vertical gap={24}>
      {COLOUR_KINDS.map(kind => (
        <ColourTable
          key={kind}
          modelId={model.id}
          kind={kind}
          colours={selectColours(colours, kind)}
        />
      ))}
    </Flex>
  );
}

interface ColourTableProps {
  modelId: string;
  kind: Schemas['ColourKind'];
  colours: Schemas['ColourRecord'][];
}

function ColourTable({ modelId, kind, colours }: ColourTableProps): ReactNode {
  const { t } = useTranslation();
  const offeredColours = useOfferedModels()?.flatMap(model => model.colours);
  const initialDetails: Schemas['ColourDetails'] = {
    modelId,
    kind,
    name: { ja: '', en: '' },
    hex: '#808080',
    finish: 'solid',
    isActive: true,
    sortOrder: getNextSortOrder(colours),
  };

  function formatSurcharge(colourId: string): string {
    const colour = offeredColours?.find(({ id }) => id === colourId);
    return colour ? formatYen(colour.surchargeWithTaxJpy) : '—';
  }

  const fields = (
    <>
      <NameField />
      <div className="field-row">
        <Form.Item
          required
          name={['details', 'hex']}
          label={t('catalogue.colours.hex')}
          getValueFromEvent={(colour: { toHexString(): string }) =>
            colour.toHexString()
          }
        >
          <ColorPicker showText disabledAlpha disabledFormat />
        </Form.Item>
        {kind === 'body' && (
          <Form.Item
            required
            name={['details', 'finish']}
            label={t('catalogue.colours.finish')}
          >
            <Select
              options={createOptions(FINISHES, finish =>
                t(`catalogue.finishes.${finish}`),
              )}
            />
          </Form.Item>
        )}
      </div>
      <ListingFields />
    </>
  );

  return (
    <DataTable
      title={t(`catalogue.colours.${kind}.title`)}
      extra={
        <AddButton<Schemas['ColourRecord']>
          label={t(`catalogue.colours.${kind}.add`)}
          initialValues={{ details: initialDetails }}
          onSubmit={({ details }) =>
            client.POST('/operator/colours', { body: details })
          }
        >
          {fields}
        </AddButton>
      }
      dataSource={colours}
      empty={t('catalogue.colours.empty')}
      columns={[
        {
          title: t('common.name'),
          width: '32%',
          render: (_, colour) => <ColourLabel colour={colour} />,
        },
        {
          title: t('catalogue.colours.hex'),
          width: '20%',
          render: (_, { details }) => (
            <TextPair
              primary={details.hex}
              secondary={
                kind === 'body' && t(`catalogue.finishes.${details.finish}`)
              }
            />
          ),
        },
        {
          title: t('catalogue.colours.surcharge'),
          align: 'end',
          render: (_, { id }) => formatSurcharge(id),
        },
        {
          title: t('common.status'),
          render: (_, colour) => <OfferStatus record={colour} />,
        },
        {
          render: (_, colour) => {
            const params = { path: { id: colour.id } };
            return (
              <RowActions<Schemas['ColourRecord']>
                name={getLocalizedText(colour.details.name)}
                initialValues={colour}
                onSubmit={body =>
                  client.PUT('/operator/colours/{id}', { params, body })
                }
                onDelete={() =>
                  client.DELETE('/operator/colours/{id}', { params })
                }
              >
                {fields}
              </RowActions>
            );
          },
        },
      ]}
    />
  );
}
