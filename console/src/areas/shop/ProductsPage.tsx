import { Flex } from 'antd';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, client, CURSOR_PAGING, type Schemas } from '../../api/client';
import { AddButton } from '../../components/AddButton';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { StatusTag } from '../../components/StatusTag';
import { TextPair } from '../../components/TextPair';
import { Thumbnail } from '../../components/Thumbnail';
import { formatYen, getLocalizedText } from '../../utils/format';
import { RowActions } from '../catalogue/RecordButtons';
import { AdjustStockButton } from './AdjustStockButton';
import {
  createProductRequest,
  ProductFields,
  type ProductValues,
} from './ProductFields';
import { ShippingFeeAlert } from './ShippingFeeAlert';

type Product = Schemas['Product'];

export function ProductsPage(): ReactNode {
  const { t } = useTranslation();
  const query = api.useInfiniteQuery(
    'get',
    '/operator/products',
    {},
    CURSOR_PAGING,
  );
  return (
    <Page
      title={t('shop.products.title')}
      description={t('shop.products.description')}
      actions={
        <AddButton<ProductValues>
          label={t('shop.products.add')}
          description={t('shop.products.addDescription')}
          initialValues={{
            category: 'car_goods',
            imageKeys: [],
            isActive: true,
          }}
          onSubmit={values =>
            client.POST('/operator/products', {
              body: createProductRequest(values),
            })
          }
        >
          <ProductFields />
        </AddButton>
      }
    >
      <ShippingFeeAlert />
      <PagedTable<Product>
        query={query}
        empty={t('shop.products.empty')}
        columns={[
          {
            title: t('common.name'),
            render: (_, { name, category, imageKeys }) => (
              <Thumbnail imageKey={imageKeys[0] ?? null}>
                <TextPair
                  primary={getLocalizedText(name)}
                  secondary={t(`shop.categories.${category}`)}
                />
              </Thumbnail>
            ),
          },
          {
            title: t('common.status'),
            render: (_, product) => <ProductStatusTag product={product} />,
          },
          {
            title: t('shop.products.price'),
            align: 'end',
            className: 'nowrap',
            render: (_, product) => formatYen(product.priceJpy),
          },
          { title: t('shop.stock.title'), align: 'end', dataIndex: 'stock' },
          { render: (_, product) => <ProductActions product={product} /> },
        ]}
      />
    </Page>
  );
}

function ProductStatusTag({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  if (!product.isActive) {
    return <StatusTag tone="default">{t('shop.products.hidden')}</StatusTag>;
  }
  return product.stock === 0 ? (
    <StatusTag tone="warning">{t('shop.products.soldOut')}</StatusTag>
  ) : (
    <StatusTag tone="success">{t('shop.products.onSale')}</StatusTag>
  );
}

function ProductActions({ product }: { product: Product }): ReactNode {
  const params = { path: { id: product.id } };
  return (
    <Flex gap={4} justify="end">
      <AdjustStockButton product={product} />
      <RowActions<ProductValues>
        name={getLocalizedText(product.name)}
        initialValues={product}
        onSubmit={values =>
          client.PUT('/operator/products/{id}', {
            params,
            body: createProductRequest(values),
          })
        }
        onDelete={() => client.DELETE('/operator/products/{id}', { params })}
      >
        <ProductFields />
      </RowActions>
    </Flex>
  );
}
